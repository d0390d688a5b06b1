import { Icon, IconTile } from './Icon';
import { Column, Row } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

/** A tile, a title and a detail. With `onPress` it leads on; otherwise `children` stand at its end. */
export function LinkRow({ icon, tone, title, detail, onPress, children, ...props }) {
  const content = (
    <Row>
      <IconTile name={icon} tone={tone} />
      <Column grow gap="none">
        <Text variant="strong">{title}</Text>
        {detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </Column>
      {onPress ? <Icon name="chevron-right" color="muted" /> : children}
    </Row>
  );
  return onPress ? (
    <Tap onPress={onPress} {...props}>
      {content}
    </Tap>
  ) : (
    content
  );
}
