import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {FontSource} from '@/shared/device/fontSource';

/** For Node, started in the project's root as npm scripts are. */
export const fileFontSource: FontSource = {
  read: fileName => readFile(path.resolve('assets/fonts', fileName)),
};
