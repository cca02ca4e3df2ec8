import type {Coordinates} from '@gallihaat/models/geo';

/** The centre of the sample neighbourhood in Pune, and the default position of a fake device. */
export const KOTHRUD: Coordinates = {lat: 18.5074, lng: 73.8077};
