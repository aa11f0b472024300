import { getEmulatorVariables, readDevAddresses } from '../../../dev/addresses';
import { installCleanupHooks } from '../cleanup';

Object.assign(process.env, getEmulatorVariables(readDevAddresses()));
installCleanupHooks();
