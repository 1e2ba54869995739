import { EMULATOR_VARIABLES } from './environment';

Object.assign(process.env, EMULATOR_VARIABLES);
