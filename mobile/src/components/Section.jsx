import { Column, Row } from './Layout';
import { Text } from './Text';

/** A small spaced heading over a bold title, an `action` beside them, and what they head. */
export function Section({ overline, title, action, children }) {
  return (
    <Column>
      <Row>
        <Column grow gap="xs">
          {overline && (
            <Text variant="overline" color="orangeText">
              {overline}
            </Text>
          )}
          {title && (
            <Text variant="section" role="heading" aria-level={2}>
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
