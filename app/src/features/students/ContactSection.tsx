import { buildWhatsAppUrl, formatPhone, type StudentParams } from '@tuition/core/common';
import type { StudentDetails } from '@tuition/core/students';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { Avatar, IconButton, joinDetails, ListRow, RowGroup, Section } from '../../ui';

interface ContactRowProps {
  name: string;
  relation: string | null;
  phone: string | null;
  photoPath?: string | null;
}

function ContactRow({ name, relation, phone, photoPath }: ContactRowProps) {
  const t = useTranslate();
  return (
    <ListRow
      leading={<Avatar name={name} photoPath={photoPath} />}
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
  student: StudentDetails;
  contact: NonNullable<StudentDetails['contact']>;
}

export function ContactSection({ params, student, contact }: ContactSectionProps) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { phone, email, guardianName, guardianPhone } = contact;
  return (
    <Section title={t('students.contact')}>
      <RowGroup>
        <ContactRow
          name={student.name}
          photoPath={student.photoPath}
          relation={t('enrolments.student')}
          phone={phone}
        />
        {(guardianName ?? guardianPhone) !== null && (
          <ContactRow
            name={guardianName ?? t('students.guardian')}
            relation={guardianName && t('students.guardian')}
            phone={guardianPhone}
          />
        )}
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
