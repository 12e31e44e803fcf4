import {readFileSync} from 'node:fs';
import {DOMParser, type Document, type Element} from '@xmldom/xmldom';

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

export function readXml(path: string): Document {
  return new DOMParser().parseFromString(readText(path), 'text/xml');
}

export function findAll(parent: Document | Element, tag: string): Element[] {
  return Array.from(parent.getElementsByTagName(tag));
}

/** The attributes of every element with this tag, named without their prefix. */
export function attributesOf(
  parent: Document | Element,
  tag: string,
): Record<string, string>[] {
  return findAll(parent, tag).map(({attributes}) =>
    Object.fromEntries(
      Array.from(attributes, ({localName, value}) => [localName, value]),
    ),
  );
}

export function readManifest(buildType: string): Document {
  return readXml(`android/app/src/${buildType}/AndroidManifest.xml`);
}
