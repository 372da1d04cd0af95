import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import { CompanyLogo } from '@/components/profile/CompanyLogo';
import { Field } from '@/components/ui/Field';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { useAccount } from '@/contexts/AccountContext';
import { formatPhoneNumber } from '@/domain/account/phoneNumbers';

export function ContactField(): ReactNode {
  const navigation = useNavigation();
  const { user } = useAccount();

  return (
    <Field label="Contact" annotation="From your profile">
      <ListGroup>
        <ListRow
          leading={<CompanyLogo fileId={user.logoFileId} />}
          title={user.companyName || user.displayName || 'You'}
          subtitle={compact([user.companyEmail, user.companyPhone || formatPhoneNumber(user.phone)]).join(
            '\n',
          )}
          badge={
            <TextButton
              label="Edit"
              accessibilityLabel="Edit contact"
              onPress={() => navigation.navigate('CompanyDetails')}
            />
          }
        />
      </ListGroup>
    </Field>
  );
}
