// Lets each USB-connected Android phone reach the Firebase emulators on its own localhost.
import { execFileSync } from 'node:child_process';

import { EMULATOR_PORTS } from './emulatorPorts';

const deviceList = execFileSync('adb', ['devices'], { encoding: 'utf8' });

for (const serialNumber of deviceList.match(/^\S+(?=\tdevice\b)/gm) ?? []) {
  for (const port of EMULATOR_PORTS) {
    execFileSync('adb', ['-s', serialNumber, 'reverse', `tcp:${port}`, `tcp:${port}`]);
  }
}
