import type {AuthoredContent, Post} from '@gallihaat/models/post';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../../context/currentUserContext';
import {useDeleteCommentMutation, useDeletePostMutation} from '../../services/postsApi';
import {BlockUserRow} from '../BlockUserRow';
import {ConfirmRequestSheet} from '../ConfirmRequestSheet';
import {MenuRow} from '../MenuRow';
import {ReportSheet} from '../ReportSheet';
import {Sheet} from '../Sheet';
import {EndOfferSheet} from './EndOfferSheet';

export interface ContentOptionsProps {
  targetType: 'post' | 'comment';
  content: AuthoredContent & Partial<Pick<Post, 'offer'>>;
  /** Called once the content is deleted, or hidden by blocking its author. */
  onRemoved?: () => void;
}

export function ContentOptionsSheet({
  targetType,
  content,
  onRemoved,
  onClose,
}: ContentOptionsProps & {onClose: () => void}): React.JSX.Element {
  const {t} = useTranslation(['posts', 'moderation', 'common']);
  const isAuthor = useCurrentUser().id === content.authorId;
  const [deletePost] = useDeletePostMutation();
  const [deleteComment] = useDeleteCommentMutation();
  const [openSheet, setOpenSheet] = useState<'endOffer' | 'delete' | 'report' | null>(null);
  const closeChildSheet = (): void => setOpenSheet(null);
  const activeOffer = content.offer?.active ? content.offer : null;

  function finishRemoval(): void {
    onClose();
    onRemoved?.();
  }

  return (
    <Sheet title={t(`options.${targetType}.title`)} onClose={onClose}>
      {isAuthor && activeOffer && (
        <MenuRow
          icon="timer-off-outline"
          label={t('offer.end.confirm')}
          onPress={() => setOpenSheet('endOffer')}
        />
      )}
      {!isAuthor && (
        <>
          <MenuRow
            icon="flag-outline"
            label={t(`moderation:report.titles.${targetType}`)}
            onPress={() => setOpenSheet('report')}
          />
          <BlockUserRow
            user={{id: content.authorId, name: content.authorName}}
            onBlocked={finishRemoval}
          />
        </>
      )}
      {content.canDelete && (
        <MenuRow
          icon="trash-can-outline"
          tone="danger"
          label={t(`options.${targetType}.delete`)}
          onPress={() => setOpenSheet('delete')}
        />
      )}

      {openSheet === 'endOffer' && activeOffer && (
        <EndOfferSheet offer={activeOffer} onSuccess={onClose} onClose={closeChildSheet} />
      )}
      {openSheet === 'report' && (
        <ReportSheet targetType={targetType} targetId={content.id} onClose={onClose} />
      )}
      {openSheet === 'delete' && (
        <ConfirmRequestSheet
          title={t(`options.${targetType}.deleteTitle`)}
          message={t(
            activeOffer ? 'options.post.deleteOfferMessage' : `options.${targetType}.deleteMessage`,
          )}
          actionLabel={t('common:delete')}
          successMessage={t(`options.${targetType}.deleted`)}
          sendRequest={() =>
            targetType === 'post' ? deletePost(content.id) : deleteComment(content.id)
          }
          onSuccess={finishRemoval}
          onClose={closeChildSheet}
        />
      )}
    </Sheet>
  );
}
