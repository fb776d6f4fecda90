import { DEVELOPMENT_SETTINGS_MODULE } from './stack/environment';
import { runPython } from './stack/server';

process.exitCode = runPython(['manage.py', ...process.argv.slice(2)], {
  env: { ...process.env, DJANGO_SETTINGS_MODULE: DEVELOPMENT_SETTINGS_MODULE },
});
