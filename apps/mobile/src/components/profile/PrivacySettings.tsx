import Activity from 'lucide-react-native/icons/activity';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { useSharing } from '../../data/useSharing.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { ListRow, RowGroup, SwitchRow } from '../../ui/ListRow.tsx';

interface PrivacySettingsProps {
  isDiagnosticsOn: boolean;
  onDiagnosticsChange: (isOn: boolean) => void;
}

export function PrivacySettings({
  isDiagnosticsOn,
  onDiagnosticsChange,
}: PrivacySettingsProps): ReactNode {
  const { apiUrl } = useServices();
  const { openUrl } = useSharing();

  return (
    <RowGroup>
      <SwitchRow
        icon={Activity}
        label="Anonymous diagnostics"
        description="Share errors and usage. Never your words or who you are."
        isOn={isDiagnosticsOn}
        onChange={onDiagnosticsChange}
      />
      <ListRow
        role="link"
        icon={ShieldCheck}
        label="Privacy policy"
        onPress={() => openUrl(`${apiUrl}/privacy`)}
      />
    </RowGroup>
  );
}
