import { getEmulatorVariables, selectTestAddresses } from '../../../dev/addresses';
import { installCleanupHooks } from '../cleanup';

Object.assign(process.env, getEmulatorVariables(selectTestAddresses()));
installCleanupHooks();
