import type {Span} from './bitmap';

/** A few megabytes, and several times what the letters of a long job need. */
const MAX_CACHED_SPANS = 200_000;

type MakeSpans<Source> = (
  source: Source,
  widthDots: number,
  heightDots: number,
) => Span[];

/** Remembers each source's spans at each size, and starts afresh when it is full. */
export function cacheSpans<Source extends object>(
  makeSpans: MakeSpans<Source>,
): MakeSpans<Source> {
  let cache = new WeakMap<Source, Map<string, Span[]>>();
  let spanCount = 0;

  return (source, widthDots, heightDots) => {
    const size = `${widthDots}x${heightDots}`;
    const cached = cache.get(source)?.get(size);
    if (cached) {
      return cached;
    }
    if (spanCount >= MAX_CACHED_SPANS) {
      cache = new WeakMap();
      spanCount = 0;
    }
    const spans = makeSpans(source, widthDots, heightDots);
    const bySize = cache.get(source) ?? new Map<string, Span[]>();
    cache.set(source, bySize.set(size, spans));
    spanCount += spans.length;
    return spans;
  };
}
