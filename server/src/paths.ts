// Both server/src and the compiled server/build are siblings of server/data.
export const DATA_DIRECTORY = new URL('../data/', import.meta.url);
