export function RealtimeSync(): null {
  return null;
}
