/** Calls back when another browser tab changes a stored value. A phone has no other tabs. */
export function onStoredElsewhere(_key: string, _listener: () => void): void {}
