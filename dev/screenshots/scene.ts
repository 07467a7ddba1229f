import type { AppDriver } from '@/dev/browser/app-driver';
import type { OpenAppOptions, SeededBackend } from '@/dev/browser/open-app';
import type { Printout } from '@/dev/simulators/printer/printout';
import type { Language } from '@/domain/language';
import type { Translator } from '@/locales';

export interface SceneContext {
  /** A new database, server and simulators, for this scene alone. */
  backend: SeededBackend;
  language: Language;
  t: Translator;
  isTablet: boolean;
  openApp(options?: OpenAppOptions): Promise<AppDriver>;
  /** Saves the app that was opened last in each size and color scheme, and checks its accessibility. */
  capture(name: string): Promise<void>;
  /** Saves a printed document as it looks on paper. */
  capturePrintout(name: string, printout: Printout): Promise<void>;
}

export type Scene = (context: SceneContext) => Promise<void>;

/** Each file in scenes/ exports `scenes`, by name. The file's name is their area. */
export type Scenes = Record<string, Scene>;
