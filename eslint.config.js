const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// In both lists, a directory may import only from the rows below its own.
const LAYERS = ['app', 'features', 'sync', 'store', 'shared'];
const FEATURE_TIERS = [
  ['today', 'funnel', 'lead-detail', 'settings'],
  ['committees'],
  ['visits'],
  ['tasks', 'documents', 'scoring', 'outbox', 'auth'],
  ['drafts'],
  ['leads', 'media'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: `Imports run ${LAYERS.join(' → ')}.`,
}));

const featureZones = FEATURE_TIERS.flatMap((tier, tierIndex) => {
  const lowerFeatures = FEATURE_TIERS.slice(tierIndex + 1).flat();
  return tier.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`, ...lowerFeatures.map((lowerFeature) => `./${lowerFeature}/index.ts`)],
    message: 'A feature imports only the index.ts of a feature in a lower tier.',
  }));
});

const productionZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './tests'],
  message: 'Production code imports nothing from dev/ or tests/.',
};

// These APIs type-check and run under Node, so only the linter can catch them before a phone does.
const HERMES_MISSING_APIS = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((api) => ({ ...api, message: 'Hermes does not implement this API.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.venv', 'src/shared/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      // The type checker reports the same faults, without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones, productionZone] }],
      'no-restricted-properties': ['error', ...HERMES_MISSING_APIS],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Property[key.name='notation'][value.value='compact']",
          message: 'Hermes on iOS does not implement compact number notation.',
        },
      ],
    },
  },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
