import type {PostComment} from '@gallihaat/models/post';
import {memo} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {Card} from '../../../components/Card';
import {ContentHeader} from '../../../components/posts/ContentHeader';

export const CommentRow = memo(function CommentRowContent({
  comment,
}: {
  comment: PostComment;
}): React.JSX.Element {
  return (
    <View className="flex-row items-start gap-2">
      <Avatar name={comment.authorName} />
      <Card className="flex-1 px-3 pb-2 pt-1">
        <View className="flex-row">
          <ContentHeader targetType="comment" content={comment} />
        </View>
        <AppText selectable>{comment.text}</AppText>
      </Card>
    </View>
  );
});
