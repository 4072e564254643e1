import { en } from '../en';
import { pt } from '../pt';

/** Returns a `[dotted key, message]` pair for each string in `resource`. */
function flattenMessages(resource: object, keyPrefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[keyPrefix + key, value]] : flattenMessages(value, `${keyPrefix}${key}.`),
  );
}

function listKeys(resource: object): string[] {
  return flattenMessages(resource)
    .map(([key]) => key)
    .sort();
}

function mapKeysToPlaceholders(resource: object): Record<string, Set<string>> {
  return Object.fromEntries(
    flattenMessages(resource).map(([key, message]) => [key, new Set(message.match(/{{.+?}}/g))]),
  );
}

describe.each(Object.keys(en) as (keyof typeof en)[])('the %s namespace', (namespace) => {
  it('has the same keys in English and Portuguese', () => {
    expect(listKeys(pt[namespace])).toEqual(listKeys(en[namespace]));
  });

  it('has the same placeholders in English and Portuguese', () => {
    expect(mapKeysToPlaceholders(pt[namespace])).toEqual(mapKeysToPlaceholders(en[namespace]));
  });
});
