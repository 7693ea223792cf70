import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Row } from '../../components/Row/Row';
import { Toggle } from '../../components/Toggle/Toggle';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading: ReactNode;
  isOn: boolean;
  /** When set, a switch that is on cannot be switched off, and this text replaces its subtitle. */
  keepOnReason?: string;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ title, subtitle, leading, isOn, keepOnReason, onChange }: SwitchRowProps) {
  const lockReason = isOn ? keepOnReason : undefined;
  const handleChange = lockReason ? () => AccessibilityInfo.announceForAccessibility(lockReason) : onChange;
  return (
    <Row
      leading={leading}
      title={title}
      subtitle={lockReason ?? subtitle}
      trailing={<Toggle label={title} isOn={isOn} onChange={handleChange} />}
    />
  );
}
