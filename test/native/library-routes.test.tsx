import { expectTextOnScreen, renderApp } from './support/render-app';

test.each([
  ['/library', 'Adson test'],
  ['/library?tab=scales', 'Apgar Score'],
  ['/library?tab=pathologies', 'Achilles tendinopathy'],
  ['/library?tab=anatomy', 'Abductor hallucis'],
  ['/library?tab=exercises', /^\d+ exercises$/],
  ['/library?tab=stretches', /^Hold \d+ s/],
  ['/library?tab=glossary', 'Abduction'],
  ['/library?tab=unknown', 'Adson test'],
  ['/library/test/lachman', 'Positive when'],
  ['/library/scale/lefs', /patient fills in the official form/],
  ['/library/pathology/cauda-equina-syndrome', 'Differential diagnosis'],
  ['/library/anatomy/iliacus', 'Innervation'],
  ['/library/exercise/glute-bridge', 'Technique'],
  ['/library/glossary/abduction', /the middle finger/],
  ['/library/test/unknown', 'There is nothing here'],
  ['/library/unknown/lachman', 'There is nothing here'],
  ['/anatomy', 'Schematic'],
  ['/symptom/night-pain', 'Seen in'],
  ['/scorer/gcs', 'Eye opening'],
  ['/scorer/nprs', 'Tap or drag to answer'],
  ['/search', 'Try searching for'],
  ['/search?q=lachmann', 'Lachman test'],
])('%s renders', async (url, expectedText) => {
  await renderApp(url);

  await expectTextOnScreen(expectedText);
});
