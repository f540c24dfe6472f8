import type {ImportError} from '@tramo/domain';
import type {ReactElement, ReactNode} from 'react';
import {joinDetails} from '@/shared/lib/joinDetails';
import {AppText} from '@/shared/ui/AppText';
import {Column, Row} from '@/shared/ui/layout';

interface RowCardHeaderProps {
  title: string;
  error: ImportError;
  trailing: ReactNode;
}

export function RowCardHeader({
  title,
  error: {trackingCode, recipientName},
  trailing,
}: RowCardHeaderProps): ReactElement {
  return (
    <Row>
      <Column fill>
        <AppText weight="bold">{title}</AppText>
        <AppText size="small" color="muted" numberOfLines={2}>
          {joinDetails(trackingCode, recipientName)}
        </AppText>
      </Column>
      {trailing}
    </Row>
  );
}
