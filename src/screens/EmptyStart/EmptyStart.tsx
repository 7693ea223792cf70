export function EmptyStart() {
  return null;
}
