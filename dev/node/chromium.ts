import which from 'which';

const CANDIDATES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
  'C:\\Program Files (x86)\\Microsoft\\Edge\\Application\\msedge.exe',
];

export function findChromiumPath(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CANDIDATES;
  const path = candidates.map(candidate => which.sync(candidate, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new Error(
      'Chromium was not found, so no PDF can be printed. Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.',
    );
  }
  return path;
}
