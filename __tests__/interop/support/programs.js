import {execFileSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, writeFileSync} from 'node:fs';

/** Writes a file into a new directory under output/, and returns its path. */
export function writeTemporaryFile(name, bytes) {
  mkdirSync('output/interop', {recursive: true});
  const path = `${mkdtempSync('output/interop/')}/${name}`;
  writeFileSync(path, bytes);
  return path;
}

/** Returns the standard output of a program. It throws unless the exit status is 0. */
export function runProgram(name, commandArguments, input) {
  return execFileSync(name, commandArguments, {
    input,
    stdio: 'pipe',
    maxBuffer: 1 << 28,
    timeout: 60000,
  });
}
