/** By then the first screens have what they need, and the worker competes with nothing. */
const AFTER_LOAD_MS = 2000;
/** A worker that the browser has ended never answers. The next try keeps what it had stored. */
const GIVE_UP_MS = 120_000;
const FORBIDDEN = ["SecurityError", "NotSupportedError"];

/** Undefined over plain HTTP, in development, and where the browser forbids workers. */
async function register(): Promise<ServiceWorkerRegistration | undefined> {
  if (__DEV__) return undefined;
  return navigator.serviceWorker?.register("/service-worker.js").catch((error: unknown) => {
    if (error instanceof DOMException && FORBIDDEN.includes(error.name)) return undefined;
    throw error;
  });
}

/** Lets the website start offline, with the screens that have been used. */
export function keepShellOffline(): void {
  // Offline this fails, and the next visit tries again.
  const soon = (): void => void setTimeout(() => register().catch(() => {}), AFTER_LOAD_MS);
  if (document.readyState === "complete") soon();
  else addEventListener("load", soon);
}

/** Resolves once every screen and font, and if asked the map's engine, is on the device. */
export async function keepAppOffline(withMaps: boolean): Promise<void> {
  void navigator.storage?.persist?.();
  const registration = await register();
  // The worker of an earlier release would ask for files that the server no longer has.
  if (registration?.active) await registration.update();
  const worker = registration?.installing ?? registration?.waiting ?? registration?.active;
  if (!worker) return;
  const { port1, port2 } = new MessageChannel();
  await new Promise<void>((resolve, reject) => {
    // Only a worker that has finished installing can start the website offline.
    const follow = (): void => {
      if (worker.state === "activated") worker.postMessage(withMaps ? "all" : "reading", [port2]);
      if (worker.state === "redundant") reject(new Error("The worker did not install."));
    };
    port1.onmessage = ({ data: error }) => (error ? reject(error) : resolve());
    worker.addEventListener("statechange", follow);
    setTimeout(() => reject(new Error("The worker did not answer.")), GIVE_UP_MS);
    follow();
  });
}
