export default function stopE2eServer() {
  globalThis.stopDevServer();
}
