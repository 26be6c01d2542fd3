import fs from 'node:fs';
import path from 'node:path';

function findChromium(): string {
  const found =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((folder) =>
        ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name)),
      )
      .find((file) => fs.existsSync(file));
  if (!found)
    throw new Error('The browser tests need Chromium: put it on PATH, or set CHROMIUM_PATH');
  return found;
}

export function chromiumOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  };
}
