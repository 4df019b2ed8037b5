import { useTranslation } from 'react-i18next';

import { Button, Card, FieldRow, ListRow, Screen, ScrollBody } from '../../widgets';

const ICONS_BY_FIELD = {
  specialty: 'stethoscope',
  clinic: 'hospital-building',
  phone: 'phone-outline',
  address: 'map-marker-outline',
};

/** A doctor's details, beside the directory on a tablet. */
export const DoctorDetailPane = ({ doctor, onCall, onEdit }) => {
  const { t } = useTranslation('doctors');
  const labelsByField = {
    specialty: t('fields.specialty'),
    clinic: t('fields.clinic'),
    phone: t('common:labels.phone'),
    address: t('common:labels.address'),
  };
  const footer = (
    <FieldRow>
      <Button
        variant="outline"
        icon="pencil-outline"
        label={t('common:actions.edit')}
        onPress={onEdit}
      />
      {Boolean(doctor.phone) && (
        <Button icon="phone-outline" label={t('common:actions.call')} onPress={onCall} />
      )}
    </FieldRow>
  );
  return (
    <Screen title={doctor.name} footer={footer}>
      <ScrollBody>
        <Card isFlush>
          {Object.entries(ICONS_BY_FIELD).map(([field, icon]) => (
            <ListRow
              key={field}
              icon={icon}
              title={doctor[field] ?? t('notEntered')}
              subtitle={labelsByField[field]}
              isMuted={!doctor[field]}
            />
          ))}
        </Card>
      </ScrollBody>
    </Screen>
  );
};
