export const DEV_PROJECT_ID = 'demo-briefcast';
export const LOOPBACK_HOST = '127.0.0.1';

const TEST_PORT_OFFSET = 20;

const BASE_PORTS = {
  metro: 8081,
  preview: 8082,
  auth: 8083,
  firestore: 8084,
  functions: 8085,
  bucket: 8086,
  firestoreWebsocket: 8087,
  hub: 8088,
  logging: 8089,
  eventarc: 8090,
  tasks: 8091,
  inspector: 8092,
};

export type PortName = keyof typeof BASE_PORTS;

export interface DevAddresses {
  /** The address at which clients reach this computer. */
  host: string;
  portOffset: number;
  ports: Record<PortName, number>;
}

export function createDevAddresses(host = LOOPBACK_HOST, portOffsetText = '0'): DevAddresses {
  if (!/^\d{1,4}$/.test(portOffsetText)) {
    throw new Error(
      `BRIEFCAST_PORT_OFFSET must be an integer from 0 to 9999, but is "${portOffsetText}".`,
    );
  }
  const portOffset = Number(portOffsetText);
  const entries = Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset]);
  return { host, portOffset, ports: Object.fromEntries(entries) };
}

/** For Node processes. The app's entry points read the `EXPO_PUBLIC_` variables instead. */
export function readDevAddresses(): DevAddresses {
  return createDevAddresses(process.env.BRIEFCAST_HOST, process.env.BRIEFCAST_PORT_OFFSET);
}

/**
 * Moves this process and its children off the ports of `npm run dev`, unless
 * BRIEFCAST_PORT_OFFSET is set, so that tests can run beside it and never write to its seed.
 */
export function selectTestAddresses(): DevAddresses {
  process.env.BRIEFCAST_PORT_OFFSET ??= String(TEST_PORT_OFFSET);
  return readDevAddresses();
}

export function getOrigin({ host, ports }: DevAddresses, name: PortName): string {
  return `http://${host}:${ports[name]}`;
}

export function getFunctionUrl(addresses: DevAddresses, functionName: string): string {
  return `${getOrigin(addresses, 'functions')}/${DEV_PROJECT_ID}/us-central1/${functionName}`;
}

/** The variables that point firebase-admin at the emulators. */
export function getEmulatorVariables({ ports }: DevAddresses): Record<string, string> {
  return {
    GCLOUD_PROJECT: DEV_PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}
