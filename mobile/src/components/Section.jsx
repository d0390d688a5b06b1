import { Column, Row } from './Layout';
import { Text } from './Text';

const HEADING_PROPS = { role: 'heading', 'aria-level': 2 };

/** `overline`, `title` and `action` above `children`. Without a title, the overline is the heading. */
export function Section({ overline, title, action, children }) {
  return (
    <Column>
      <Row>
        <Column grow gap="xs">
          {overline && (
            <Text variant="overline" color="orangeText" {...(!title && HEADING_PROPS)}>
              {overline}
            </Text>
          )}
          {title && (
            <Text variant="section" {...HEADING_PROPS}>
              {title}
            </Text>
          )}
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}
