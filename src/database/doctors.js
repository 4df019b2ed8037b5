import { RuleError } from '../domain/errors';
import { createId } from '../domain/ids';
import { runWrite } from './changes';
import { createDirectoryCondition } from './directorySearch';

const EMPTY_DOCTOR = {
  specialty: null,
  clinic: null,
  phone: null,
  address: null,
  archivedAt: null,
};

// Orders "Dr. Anil" and "Anil" together.
const SORT_NAME = `CASE WHEN name LIKE 'dr.%' OR name LIKE 'dr %' THEN ltrim(substr(name, 4)) ELSE name END`;
const SEARCH_TEXT = `lower(name || ' ' || coalesce(specialty, '') || ' ' || coalesce(clinic, '') || ' ' || coalesce(phone, ''))`;

export const getDoctor = async (database, { doctorId }) =>
  (await database.get('SELECT * FROM doctors WHERE id = ?', [doctorId])) ?? null;

/** Returns the doctors whose name, specialty, clinic or phone contain each word of `query`. */
export const listDoctors = (database, { limit = -1, offset = 0, ...filter } = {}) => {
  const condition = createDirectoryCondition(SEARCH_TEXT, filter);
  return database.all(
    `SELECT * FROM doctors WHERE ${condition.sql}
     ORDER BY ${SORT_NAME} COLLATE NOCASE, id LIMIT ? OFFSET ?`,
    [...condition.parameters, limit, offset]
  );
};

/** Creates a doctor, or changes `fields` of the doctor `id`. Returns the saved row. */
export const saveDoctor = (context, { id, ...fields }) =>
  runWrite(context, async write => {
    if ((!id || 'name' in fields) && !fields.name?.trim()) {
      throw new RuleError('doctors:errors.nameRequired');
    }
    const doctor = id ? { id, ...fields } : { id: createId(), ...EMPTY_DOCTOR, ...fields };
    await write.commit('doctor.save', { doctors: [doctor] });
    return getDoctor(write.tx, { doctorId: doctor.id });
  });

export const setDoctorArchived = (context, { doctorId, isArchived }) =>
  runWrite(context, write =>
    write.commit('doctor.save', {
      doctors: [{ id: doctorId, archivedAt: isArchived ? write.now : null }],
    })
  );
