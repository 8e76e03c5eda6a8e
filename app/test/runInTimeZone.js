import { execFileSync } from 'node:child_process';
import path from 'node:path';

/**
 * Evaluates `expression` in a process whose time zone is `timeZone`, which Jest cannot change
 * within a test, and returns its value.
 * @param {string} modulePath Relative to app/src. The expression reads its exports from `subject`.
 */
export function runInTimeZone(timeZone, modulePath, expression) {
  const absolutePath = JSON.stringify(path.join(__dirname, '../src', modulePath));
  const script = `const subject = require(${absolutePath}); JSON.stringify(${expression})`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    env: { ...process.env, TZ: timeZone },
  });
  return JSON.parse(output);
}
