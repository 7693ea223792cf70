export function SchematicMap() {
  return null;
}
