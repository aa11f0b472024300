import { getEmulatorVariables, readDevAddresses } from '../../../dev/addresses';
import { runFileCleanups } from '../cleanup';

Object.assign(process.env, getEmulatorVariables(readDevAddresses()));

afterAll(runFileCleanups);
