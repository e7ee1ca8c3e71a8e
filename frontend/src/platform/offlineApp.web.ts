/** By then the first screens have what they need, and the worker competes with nothing. */
const AFTER_LOAD_MS = 2000;

/** Undefined over plain HTTP, in development, and where the browser forbids workers. */
async function register(): Promise<ServiceWorkerRegistration | undefined> {
  if (__DEV__) return undefined;
  return navigator.serviceWorker?.register("/service-worker.js").catch(() => undefined);
}

/** Lets the website start offline, with the screens that have been used. */
export function keepShellOffline(): void {
  const soon = (): void => void setTimeout(register, AFTER_LOAD_MS);
  if (document.readyState === "complete") soon();
  else addEventListener("load", soon);
}

/** Resolves once every screen and font that reading needs is on the device. */
export async function keepAppOffline(): Promise<void> {
  void navigator.storage?.persist?.();
  const registration = await register();
  // The worker of an earlier release would ask for files that the server no longer has.
  if (registration?.active) await registration.update();
  const worker = registration?.installing ?? registration?.waiting ?? registration?.active;
  if (!worker) return;
  const { port1, port2 } = new MessageChannel();
  const kept = await new Promise<boolean>((resolve) => {
    // Only a worker that has finished installing can start the website offline.
    const follow = (): void => {
      if (worker.state === "activated") worker.postMessage("keep everything", [port2]);
      if (worker.state === "redundant") resolve(false);
    };
    port1.onmessage = ({ data }) => resolve(data === true);
    worker.addEventListener("statechange", follow);
    follow();
  });
  if (!kept) throw new Error("The website's files could not be stored.");
}
