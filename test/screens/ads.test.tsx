import { screen } from 'expo-router/testing-library';

import { BANNER_DELAY_MS, createFakeAdService } from '../../dev/fakeAdService';
import { AdSlot } from '../../src/components/home/AdSlot';
import { advanceClock, launchApp, pressButton } from '../support/app';
import { answerQuestions, endSession, startGame } from '../support/player';
import { readStoredValue } from '../support/scenarios';

async function launchWithAds({ consent = 'granted', banner = 'banner', initialUrl = '/' } = {}) {
  const adService = createFakeAdService({ consent, banner });
  jest.spyOn(adService, 'loadBanner');
  await launchApp({ adService, initialUrl });
  return adService;
}

function expectCollapsedSlot() {
  expect(screen.UNSAFE_getByType(AdSlot).children).toHaveLength(0);
}

describe('the slot', () => {
  test('is collapsed with the release service', async () => {
    await launchApp();

    expectCollapsedSlot();
  });

  test.each(['granted', 'notRequired'])('shows a banner when consent is %s', async (consent) => {
    await launchWithAds({ consent });

    expect(screen.getByText('Test banner')).toBeOnTheScreen();
  });

  test.each(['refused', 'offline'])('requests nothing when consent is %s', async (consent) => {
    const { loadBanner } = await launchWithAds({ consent });

    expect(loadBanner).not.toHaveBeenCalled();
    expectCollapsedSlot();
  });

  test('is collapsed after a failed load', async () => {
    await launchWithAds({ banner: 'failure' });

    expectCollapsedSlot();
  });

  test('is collapsed until a delayed banner loads', async () => {
    await launchWithAds({ banner: 'delay' });
    await advanceClock(BANNER_DELAY_MS - 1);
    expectCollapsedSlot();

    await advanceClock(1);
    expect(screen.getByText('Test banner')).toBeOnTheScreen();
  });
});

describe('behind another screen', () => {
  test('a pending load is aborted and its banner is dropped', async () => {
    const { loadBanner } = await launchWithAds({ banner: 'delay' });
    await pressButton('History');
    await advanceClock(BANNER_DELAY_MS);

    expect(loadBanner.mock.calls.map(([signal]) => signal.aborted)).toEqual([true]);
    expectCollapsedSlot();
  });

  test('nothing loads after a launch by link', async () => {
    const { loadBanner } = await launchWithAds({ initialUrl: '/settings' });

    expect(loadBanner).not.toHaveBeenCalled();
  });

  test('nothing loads from Setup to Results, and the banner returns with Home', async () => {
    const { loadBanner } = await launchWithAds();
    await startGame('percentage');
    await answerQuestions(1);
    await endSession();
    expect(loadBanner).toHaveBeenCalledTimes(1);

    await pressButton('Home');
    expect(screen.getByText('Test banner')).toBeOnTheScreen();
  });
});

describe('Ad privacy options', () => {
  test.each(['notRequired', 'offline'])('is absent when consent is %s', async (consent) => {
    await launchWithAds({ consent, initialUrl: '/settings' });

    expect(screen.queryByText('Ad privacy options')).toBeNull();
  });

  test.each([
    ['granted', 0],
    ['refused', 1],
  ])('reversing %s consent leaves %i banners on Home', async (consent, bannerCount) => {
    await launchWithAds({ consent });
    await pressButton('Settings');
    await pressButton('Ad privacy options');
    await pressButton('Back');

    expect(screen.queryAllByText('Test banner')).toHaveLength(bannerCount);
  });

  test('says so when the form cannot open', async () => {
    const adService = await launchWithAds({ initialUrl: '/settings' });
    jest.spyOn(adService, 'showPrivacyOptions').mockRejectedValue(new Error('offline'));
    await pressButton('Ad privacy options');

    expect(screen.getByText(/^Could not open/)).toBeOnTheScreen();
  });
});

describe('lastConsentCheck', () => {
  test('records the latest check', async () => {
    await launchWithAds();
    await pressButton('History');
    await advanceClock(60_000);
    await pressButton('Back');

    expect(readStoredValue('settings').lastConsentCheck).toBe(new Date().toISOString());
  });

  test('does not record a failed check', async () => {
    await launchWithAds({ consent: 'offline' });

    expect(readStoredValue('settings')).toBeNull();
  });
});
