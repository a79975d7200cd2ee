import { ListRow } from './ListRow';
import { SwitchTrack } from './SwitchTrack';

export function SwitchRow({ isOn, onChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchTrack isOn={isOn} />}
      {...props}
    />
  );
}
