import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const LINK_PATTERN =
  /(?:\b(?:link|\w*[hH]ref|pathname|next)(?:: |=\{?)|router\.(?:push|replace|navigate|dismissTo)\(\s*)['"`](\/(?!\$)[^'"`]*)/g;

function listSourceFiles(directory) {
  return readdirSync(directory, { recursive: true }).filter((file) => /\.tsx?$/.test(file));
}

/** Removes the query, and writes each parameter (`[id]`, `:id` or `${id}`) as `*`. */
export function toRoutePattern(path) {
  return path.replace(/\[\w+\]|:\w+|\$\{.+?\}/g, '*').replace(/\?.*/, '');
}

export function listRoutePatterns() {
  return listSourceFiles('app')
    .filter((file) => !/(^|\/)[_+]/.test(file))
    .map((file) => toRoutePattern(`/${file.replace(/\(.+?\)\/|(\/?index)?\.tsx$/g, '')}`));
}

/** Returns the pattern of each in-app link that is written in the source under `directory`. */
export function listLinkPatterns(directory) {
  return listSourceFiles(directory)
    .flatMap((file) => [...readFileSync(join(directory, file), 'utf8').matchAll(LINK_PATTERN)])
    .map(([, link]) => toRoutePattern(link));
}
