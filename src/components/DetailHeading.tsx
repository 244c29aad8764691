import { View } from 'react-native';
import { Typography } from './Typography';

/** A longer title is set smaller, so that it leaves room for the content. */
const MAX_DISPLAY_TITLE_LENGTH = 32;

/** The title of a record or a task, under a line that classifies it. */
export function DetailHeading({ overline, title }: { overline: string; title: string }) {
  return (
    <View>
      <Typography variant="overline" color="text-secondary">
        {overline}
      </Typography>
      <Typography
        variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
        role="heading"
      >
        {title}
      </Typography>
    </View>
  );
}
