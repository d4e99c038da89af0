import { KEYWORD_LENGTH } from '@creator-planner/core/records/watchItem';
import { formatCount } from '@creator-planner/core/text/numberText';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import type { LocalValue } from '../../data/account/LocalStore.ts';
import { getKeywordWatchId, watchKeyword } from '../../data/trends/watchActions.ts';
import { useLocalValue } from '../../data/useLocalValue.ts';
import { Button } from '../../ui/Button.tsx';
import { TextField } from '../../ui/TextField.tsx';

const KEYWORD_INPUT: LocalValue<string> = { key: 'keywordInput', defaultValue: '' };

export function KeywordField(): ReactNode {
  const account = useAccount();
  const text = useLocalValue(KEYWORD_INPUT);
  const [submitError, setSubmitError] = useState<string | null>(null);

  // Without its "#", a hashtag also matches a tag that was stored without one.
  const keyword = text.trim().replace(/^#/, '');
  const excessLength = keyword.length - KEYWORD_LENGTH.max;

  function changeText(nextText: string): void {
    account.localStore.setValue(KEYWORD_INPUT, nextText);
    setSubmitError(null);
  }

  function addKeyword(): void {
    if (excessLength > 0) return;
    if (keyword.length < KEYWORD_LENGTH.min) {
      return setSubmitError(`Use at least ${KEYWORD_LENGTH.min} characters.`);
    }
    if (account.store.getRecord('watch', getKeywordWatchId(keyword))) {
      return setSubmitError('You’re already watching that.');
    }

    watchKeyword(account, keyword);
    changeText('');
  }

  return (
    <TextField
      label="Keyword to watch"
      isLabelHidden
      placeholder="Watch a format or hook phrase"
      icon={Plus}
      value={text}
      error={
        excessLength > 0
          ? `That’s ${formatCount(excessLength, 'character')} too long.`
          : submitError
      }
      accessory={
        keyword !== '' && (
          <Button label="Add" size="small" disabled={excessLength > 0} onPress={addKeyword} />
        )
      }
      onChangeText={changeText}
      onSubmitEditing={addKeyword}
      autoCapitalize="none"
      returnKeyType="done"
    />
  );
}
