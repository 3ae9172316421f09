import which from 'which';

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--disable-gpu', '--font-render-hinting=none', '--use-fake-device-for-media-stream'],
};

export const PHONE_VIEWPORT = { width: 390, height: 844 };
