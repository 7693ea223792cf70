export function StorageFailureBanner() {
  return null;
}
