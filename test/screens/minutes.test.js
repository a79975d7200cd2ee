import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderApp,
  runAction,
} from '../renderApp';
import {
  buySmallestPack,
  createFakeWithStoredData,
  openMinutes,
} from '../savedSteps';
import { recordUsage } from '../storage/launchDataStores';

async function renderMinutes(fake) {
  const app = await renderApp(fake);
  await openMinutes();
  return app;
}

function renderWithBilling(behavior) {
  const fake = createFakePlatform();
  Object.assign(fake.controls.billing.behavior, behavior);
  return renderMinutes(fake);
}

function createFakeWithSessions(sessionCount) {
  return createFakeWithStoredData(async app => {
    app.controls.billing.addTransaction('minutes_600');
    await app.getData().refreshPurchases();
    for (let index = 0; index < sessionCount; index += 1) {
      recordUsage(app, 1, `session-${index}`);
    }
  });
}

const getBuyButtons = () => screen.queryAllByRole('button', { name: /^Buy/ });
const getLogList = () => screen.UNSAFE_getByType(FlatList);
const scrollToLogEnd = () =>
  runAction(() => fireEvent(getLogList(), 'endReached'));

describe('balance', () => {
  it.each([
    [1080, 'Remaining', '02:00'],
    [1081, 'Running low', '01:59'],
    [1200, 'No minutes left', '00:00'],
  ])(
    'after %i seconds of usage reads "%s" and %s',
    async (seconds, label, balance) => {
      await renderMinutes(
        await createFakeWithStoredData(app => recordUsage(app, seconds)),
      );

      expect(screen.getByText(label)).toBeOnTheScreen();
      expect(screen.getByText(balance)).toBeOnTheScreen();
    },
  );

  it('sells nothing until an unreadable ledger has been read', async () => {
    const fake = createFakePlatform();
    fake.controls.storage.behavior.failingReads = ['ledger'];
    await renderMinutes(fake);
    expect(getBuyButtons()[0]).toBeDisabled();

    fake.controls.storage.behavior.failingReads = [];
    await pressControl('Retry');
    expect(getBuyButtons()[0]).toBeEnabled();
    expect(screen.getByText('Included minutes')).toBeOnTheScreen();
  });
});

describe('packs', () => {
  it('offers no pack until the store has sent its prices', async () => {
    await renderWithBilling({ productsDelayMs: 1000 });
    expect(getBuyButtons()).toHaveLength(0);

    await advanceTime(1000);
    expect(getBuyButtons()).toHaveLength(3);
  });

  it('retries an unreachable store', async () => {
    const { controls } = await renderWithBilling({ isUnreachable: true });
    expect(screen.getByText(/^Couldn’t reach the store/)).toBeOnTheScreen();

    controls.billing.behavior.isUnreachable = false;
    await pressControl('Retry');
    expect(getBuyButtons()).toHaveLength(3);
  });
});

describe('purchase', () => {
  it('disables every pack while the store is open', async () => {
    await renderWithBilling({ purchaseDelayMs: Infinity });
    await buySmallestPack();

    expect(screen.getByText('Waiting for the store…')).toBeOnTheScreen();
    getBuyButtons().forEach(button => expect(button).toBeDisabled());
  });

  it('adds a bought pack to the balance and the log', async () => {
    await renderMinutes();
    await buySmallestPack();

    expect(screen.getByText('60 minutes added.')).toBeOnTheScreen();
    expect(screen.getByText('80:00')).toBeOnTheScreen();
    expect(screen.getByText('+60:00')).toBeOnTheScreen();
  });

  it('does not repeat the confirmation on the next visit', async () => {
    await renderMinutes();
    await buySmallestPack();
    await pressControl('Close');
    await openMinutes();

    expect(screen.queryByText('60 minutes added.')).toBeNull();
  });

  it('changes nothing when it is cancelled', async () => {
    await renderWithBilling({ outcome: 'cancelled' });
    await buySmallestPack();

    expect(screen.getByText('20:00')).toBeOnTheScreen();
    expect(screen.queryByText(/^The purchase/)).toBeNull();
  });

  it('retries after a failure', async () => {
    const { controls } = await renderWithBilling({ outcome: 'failed' });
    await buySmallestPack();
    expect(
      screen.getByText(/^The purchase didn’t go through/),
    ).toBeOnTheScreen();

    controls.billing.behavior.outcome = 'purchased';
    await pressControl('Retry');
    expect(screen.getByText('80:00')).toBeOnTheScreen();
  });

  it('still shows a pending purchase on the next visit', async () => {
    await renderWithBilling({ outcome: 'pending' });
    await buySmallestPack();
    await pressControl('Close');
    await openMinutes();

    expect(screen.getByText(/awaiting approval/)).toBeOnTheScreen();
    expect(screen.getByText('20:00')).toBeOnTheScreen();
  });

  it('credits a pending purchase that is approved after a relaunch', async () => {
    const app = await renderWithBilling({ outcome: 'pending' });
    await buySmallestPack();
    await relaunchApp(app);
    await runAction(() => app.controls.billing.approvePendingPurchases());
    await openMinutes();

    expect(screen.getByText('60 minutes added.')).toBeOnTheScreen();
    expect(screen.getByText('80:00')).toBeOnTheScreen();
  });

  it('retries a failed credit without a second payment', async () => {
    const { controls } = await renderMinutes();
    controls.storage.behavior.failingWrites = ['ledger'];
    await buySmallestPack();
    expect(screen.getByText(/^Your payment is safe/)).toBeOnTheScreen();

    controls.storage.behavior.failingWrites = [];
    await pressControl('Retry');
    expect(screen.getByText('80:00')).toBeOnTheScreen();
    expect(controls.billing.transactions).toHaveLength(1);
  });
});

describe('log', () => {
  it('shows a session as one row with its mode, date and seconds', async () => {
    jest.setSystemTime(new Date(2027, 0, 9, 16, 2));
    const fake = await createFakeWithStoredData(app => {
      recordUsage(app, 20);
      recordUsage(app, 4);
    });
    jest.setSystemTime(new Date(2027, 0, 11));
    await renderMinutes(fake);

    expect(screen.getByText('Interpreter')).toBeOnTheScreen();
    expect(screen.getByText('−24 s')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Jan 9, 4:02\sPM$/)).toHaveLength(2);
  });

  it('loads 3,000 sessions one page at a time', async () => {
    await renderMinutes(await createFakeWithSessions(3000));
    expect(getLogList().props.data).toHaveLength(20);

    await scrollToLogEnd();
    expect(getLogList().props.data).toHaveLength(40);
  });

  it('retries a page that cannot be read', async () => {
    const { controls } = await renderMinutes(await createFakeWithSessions(130));
    controls.storage.behavior.failingReads = ['ledger'];
    await scrollToLogEnd();
    expect(screen.getByText('Couldn’t load your usage.')).toBeOnTheScreen();

    controls.storage.behavior.failingReads = [];
    await pressControl('Retry');
    expect(getLogList().props.data).toHaveLength(40);
  });
});
