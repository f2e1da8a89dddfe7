import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type BrowserContext, type Page } from 'playwright-core';

export type ProfileOptions = NonNullable<Parameters<typeof chromium.launchPersistentContext>[1]>;

export const PHONE = { width: 360, height: 740 };
export const DESKTOP = { width: 1280, height: 800 };

function findChromium(): string {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    folders.map((folder) => join(folder, name)),
  );
  const path = process.env.CHROMIUM ?? candidates.find(existsSync);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its path.');
  return path;
}

/** A browser with its own profile folder, which is one device. */
export async function launchProfile(
  dir: string,
  { args = [], ...options }: ProfileOptions = {},
): Promise<{ context: BrowserContext; page: Page }> {
  const context = await chromium.launchPersistentContext(dir, {
    executablePath: findChromium(),
    viewport: PHONE,
    locale: 'en-CH',
    timezoneId: 'Europe/Zurich',
    args: ['--disable-gpu', '--disable-quic', ...args],
    ...options,
  });
  context.setDefaultTimeout(30_000);
  return { context, page: context.pages()[0]! };
}
