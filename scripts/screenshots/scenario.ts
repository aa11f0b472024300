import type { Page, ViewportSize } from 'playwright-core';

import type { FakeMediaStore } from '../../dev/fakes/fake-media-store';
import type { PreviewDevice } from '../../dev/preview/preview-device';
import type { SampleFileName } from '../../dev/samples/clips';
import type { Seed } from '../../dev/seed/seed-workplace';
import type { DevServer } from '../../dev/server/dev-server';
import type { DevMember, DevUser, MemberOverrides } from '../../dev/server/member-factory';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const NARROW_VIEWPORT = { width: 320, height: 693 };
export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

export interface LaunchOptions {
  /** Signed out if omitted. */
  member?: DevUser;
  path?: string;
  isAirplaneModeEnabled?: boolean;
  mediaStoreMode?: ReturnType<FakeMediaStore['getMode']>;
  camera?: Partial<PreviewDevice['camera']['settings']>;
  pushService?: Partial<PreviewDevice['pushService']['settings']>;
  mediaLibrary?: Partial<PreviewDevice['mediaLibrary']['settings']>;
}

export type FileChoice = SampleFileName | { sample: SampleFileName; fileName: string };

export interface ScenarioContext {
  /** `page.evaluate(() => previewDevice...)` reaches every fake. */
  page: Page;
  seed: Seed;
  /** For the functions in dev/server/video-factory.ts and for `server.callAs`. */
  server: DevServer;
  /** Use it for any scenario that changes data. Its account is deleted afterwards. */
  createMember(overrides?: MemberOverrides): Promise<DevMember>;
  launchApp(options?: LaunchOptions): Promise<void>;
  navigate(path: string): Promise<void>;
  setAirplaneMode(isEnabled: boolean): Promise<void>;
  /** Answers the next picker that opens. */
  chooseNextFiles(...choices: FileChoice[]): Promise<void>;
  /** Leaves every call of this function pending, for a loading or progress state. */
  stallFunction(functionName: string): Promise<void>;
  /** Writes `<scenario>-<stateName>` in light and dark. Without a call, the last state is written. */
  capture(stateName?: string): Promise<void>;
}

export interface Scenario {
  name: string;
  viewport?: ViewportSize;
  /** Console errors that the state causes on purpose. */
  expectedErrors?: RegExp;
  run(context: ScenarioContext): Promise<void>;
}
