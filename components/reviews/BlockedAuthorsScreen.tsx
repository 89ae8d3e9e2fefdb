import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import {
  Button,
  EmptyState,
  ListRow,
  ScrollScreen,
  Text,
  useAppStore,
  useTrySave,
} from '../common';
import { useBlockedAuthors } from './use-blocked-authors';

function BlockedAuthorRow({ authorId }: { authorId: string }) {
  const { t } = useTranslation();
  const trySave = useTrySave();
  const { findAuthorName, unblockAuthor } = useBlockedAuthors();
  const name = findAuthorName(authorId) ?? t('reviews.blocked.unknownName');
  return (
    <ListRow
      icon="account-cancel-outline"
      title={name}
      right={
        <Button
          variant="text"
          label={t('reviews.blocked.unblock')}
          aria-label={t('reviews.blocked.unblockAuthor', { name })}
          onPress={() => trySave(() => unblockAuthor(authorId))}
        />
      }
    />
  );
}

export function BlockedAuthorsScreen() {
  const { t } = useTranslation();
  const profile = useAppStore('records', state => state.profile);
  const authorIds = profile?.blockedAuthorIds ?? [];

  return (
    <ScrollScreen hasMargin={false}>
      {authorIds.length === 0 ? (
        <EmptyState
          icon="account-check-outline"
          title={t('reviews.blocked.emptyTitle')}
          message={t('reviews.blocked.emptyMessage')}
        />
      ) : (
        <Text color="secondaryText" style={styles.explanation}>
          {t('reviews.blocked.explanation')}
        </Text>
      )}
      {authorIds.map(authorId => (
        <BlockedAuthorRow key={authorId} authorId={authorId} />
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ explanation: { padding: PAGE_MARGIN } });
