import { buildWhatsAppUrl, formatPhone, type StudentParams } from '@tuition/core/common';
import type { StudentDetails } from '@tuition/core/students';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { IconButton, joinDetails, ListRow, RowGroup, Section } from '../../ui';

function ContactRow({
  name,
  relation,
  phone,
}: {
  name: string;
  relation: string | null;
  phone: string | null;
}) {
  const t = useTranslate();
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(relation, phone && formatPhone(phone))}
      controls={
        phone !== null && (
          <>
            <IconButton
              icon={Phone}
              color="brand"
              label={t('students.call', { name })}
              onPress={() => Linking.openURL(`tel:${phone}`)}
            />
            <IconButton
              icon={MessageCircle}
              color="success"
              label={t('students.whatsApp', { name })}
              onPress={() => Linking.openURL(buildWhatsAppUrl(phone, ''))}
            />
          </>
        )
      }
    />
  );
}

interface ContactSectionProps {
  params: StudentParams;
  name: string;
  contact: NonNullable<StudentDetails['contact']>;
}

export function ContactSection({ params, name, contact }: ContactSectionProps) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { phone, email, guardianName, guardianPhone } = contact;
  return (
    <Section title={t('students.contact')}>
      <RowGroup>
        {(guardianName ?? guardianPhone) !== null && (
          <ContactRow
            name={guardianName ?? t('students.guardian')}
            relation={guardianName && t('students.guardian')}
            phone={guardianPhone}
          />
        )}
        {phone !== null && <ContactRow name={name} relation={t('enrolments.student')} phone={phone} />}
        {email !== null && <ListRow title={email} subtitle={t('students.fields.email')} />}
        {phone === null && guardianPhone === null && (
          <ListRow
            icon={Phone}
            title={t('students.addPhone')}
            subtitle={t('students.addPhoneHint')}
            onPress={() => navigation.navigate('EditStudent', params)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
