/** Strict readers for the Android and iOS project files. */
import type { Document } from '@xmldom/xmldom';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import type { PlistObject } from 'plist';
import { parse as parsePlist } from 'plist';
import { readText } from './commands';

export function readXml(path: string): Document {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  try {
    return parser.parseFromString(readText(path), 'text/xml');
  } catch (cause) {
    throw new Error(`${path} is not well-formed XML`, { cause });
  }
}

export function readPlist(path: string): PlistObject {
  return parsePlist(readText(path)) as PlistObject;
}

/** Returns the attributes of every `tagName` element in the XML file `path`. */
export function readElements(
  path: string,
  tagName: string,
): Record<string, string>[] {
  return [...readXml(path).getElementsByTagName(tagName)].map(element =>
    Object.fromEntries(
      [...element.attributes].map(({ name, value }) => [name, value]),
    ),
  );
}

export function readGradleProperty(name: string): string {
  const line = readText('android/gradle.properties')
    .split('\n')
    .find(entry => entry.startsWith(`${name}=`));
  return line?.slice(name.length + 1) ?? '';
}
