import { saveDoctor } from '../../src/database/doctors';

const DOCTORS = [
  ['Dr. Meera Kulkarni', 'General physician', 'Sanjeevani Clinic', '21 FC Road, Pune 411004'],
  ['Dr. Anil Deshpande', 'Cardiologist', 'Hriday Heart Care', '5 Law College Road, Pune 411004'],
  ['Dr. Sana Qureshi', 'Paediatrician', 'Little Steps Clinic', '9 Camp Road, Pune 411001'],
  ['Dr. Prakash Nair', 'Diabetologist', 'Madhur Diabetes Centre', '33 Karve Road, Pune 411004'],
  ['Dr. Kavita Rao', 'Gynaecologist', 'Janani Nursing Home', '2 Prabhat Road, Pune 411004'],
  ['Dr. Rohit Bhosale', 'Dentist', 'Smile Dental Care', '18 Station Road, Pune 411001'],
];

export const seedDoctors = async context => {
  for (const [index, [name, specialty, clinic, address]] of DOCTORS.entries()) {
    await saveDoctor(context, { name, specialty, clinic, address, phone: `900000020${index}` });
  }
};
