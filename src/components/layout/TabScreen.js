import { HeaderBar } from './HeaderBar';
import { MinutesChip } from './MinutesChip';
import { ScreenFrame } from './ScreenFrame';
import { SetupChip } from './SetupChip';
import { StorageErrorBanner } from './StorageErrorBanner';

/** The frame of a tab, with the setup and minutes chips in its header. */
export function TabScreen({ title, footer, children }) {
  return (
    <ScreenFrame
      header={
        <HeaderBar title={title}>
          <SetupChip />
          <MinutesChip />
        </HeaderBar>
      }
      footer={footer}
    >
      <StorageErrorBanner />
      {children}
    </ScreenFrame>
  );
}
