// Invented products of invented manufacturers.

const ARKA = 'Arka Labs';
const NEEL = 'Neel Pharma';
const TARA = 'Tara Remedies';
const OJAS = 'Ojas Healthcare';
const SURYA = 'Surya Surgicals';
const KAVERI = 'Kaveri Biotech';

// [name, manufacturer, composition, pack, MRP in rupees, schedule]. `pack` is the number of
// tablets or capsules in a strip, or else the pack unit.
const MEDICINE_ROWS = [
  ['Aceclofenac 100 Tablet', KAVERI, 'Aceclofenac 100 mg', 10, 58, 'H'],
  ['Albendazole 400 Tablet', NEEL, 'Albendazole 400 mg', 1, 9.5, 'H'],
  ['Alprazolam 0.25 Tablet', TARA, 'Alprazolam 0.25 mg', 15, 31, 'H1'],
  ['Amlodipine 5 Tablet', ARKA, 'Amlodipine 5 mg', 15, 25.45, 'H'],
  ['Amoxicillin 500 Capsule', NEEL, 'Amoxicillin 500 mg', 10, 82, 'H'],
  ['Antacid Gel 200 ml', OJAS, 'Magaldrate + Simethicone', 'bottle', 148],
  ['Antiseptic Liquid 125 ml', SURYA, 'Chloroxylenol 4.8%', 'bottle', 78],
  ['Aspirin 75 Tablet', ARKA, 'Aspirin 75 mg', 14, 5.6],
  ['Atenolol 50 Tablet', KAVERI, 'Atenolol 50 mg', 14, 31.2, 'H'],
  ['Atorvastatin 10 Tablet', TARA, 'Atorvastatin 10 mg', 15, 105, 'H'],
  ['Azithromycin 500 Tablet', ARKA, 'Azithromycin 500 mg', 5, 119.5, 'H'],
  ['B-Complex Forte Capsule', OJAS, 'Vitamin B complex + Vitamin C', 20, 54],
  ['Bandage 10 cm', SURYA, null, 'piece', 24],
  ['Betahistine 16 Tablet', KAVERI, 'Betahistine 16 mg', 15, 186, 'H'],
  ['Calamine Lotion 100 ml', OJAS, 'Calamine 8%', 'bottle', 112],
  ['Calcium D3 Tablet', NEEL, 'Calcium 500 mg + Vitamin D3 250 IU', 15, 140],
  ['Cefixime 200 Tablet', TARA, 'Cefixime 200 mg', 10, 109, 'H1'],
  ['Cetirizine 10 Tablet', ARKA, 'Cetirizine 10 mg', 10, 21],
  ['Ciprofloxacin 500 Tablet', NEEL, 'Ciprofloxacin 500 mg', 10, 45.4, 'H'],
  ['Clopidogrel 75 Tablet', KAVERI, 'Clopidogrel 75 mg', 15, 112, 'H'],
  ['Clotrimazole Cream 15 g', OJAS, 'Clotrimazole 1%', 'tube', 62],
  ['Cold Relief Tablet', TARA, 'Paracetamol + Phenylephrine + Chlorpheniramine', 10, 64],
  ['Cotton Roll 100 g', SURYA, null, 'piece', 70],
  ['Cough Syrup 100 ml', TARA, 'Ambroxol + Guaifenesin', 'bottle', 132],
  ['Crepe Bandage 4"', SURYA, null, 'piece', 195],
  ['Diclofenac Gel 30 g', KAVERI, 'Diclofenac 1.16%', 'tube', 118],
  ['Digital Thermometer', SURYA, null, 'piece', 240],
  ['Domperidone 10 Tablet', NEEL, 'Domperidone 10 mg', 10, 27, 'H'],
  ['Doxycycline 100 Capsule', ARKA, 'Doxycycline 100 mg', 10, 76, 'H'],
  ['Eye Lubricant Drops 10 ml', OJAS, 'Carboxymethylcellulose 0.5%', 'bottle', 136],
  ['Fexofenadine 120 Tablet', KAVERI, 'Fexofenadine 120 mg', 10, 198, 'H'],
  ['Fluconazole 150 Tablet', TARA, 'Fluconazole 150 mg', 1, 13.4, 'H'],
  ['Folic Acid 5 Tablet', NEEL, 'Folic acid 5 mg', 30, 52],
  ['Glimepiride 2 Tablet', ARKA, 'Glimepiride 2 mg', 15, 92, 'H'],
  ['Glucose Powder 200 g', OJAS, 'Dextrose', 'box', 72],
  ['Glucose Test Strips 25', SURYA, null, 'box', 625],
  ['Hand Sanitiser 100 ml', SURYA, 'Ethanol 70%', 'bottle', 50],
  ['Ibuprofen 400 Tablet', KAVERI, 'Ibuprofen 400 mg', 15, 18.2],
  ['Insulin 30/70 Vial 10 ml', KAVERI, 'Human insulin 40 IU/ml', 'vial', 178, 'H'],
  ['Iodine 10% Solution 100 ml', SURYA, 'Povidone iodine 10%', 'bottle', 108],
  ['Iron Folic Capsule', OJAS, 'Ferrous ascorbate + Folic acid', 15, 156],
  ['Isabgol Husk 100 g', OJAS, 'Psyllium husk', 'box', 165],
  ['Lactulose Solution 150 ml', TARA, 'Lactulose 10 g/15 ml', 'bottle', 192],
  ['Levocetirizine 5 Tablet', NEEL, 'Levocetirizine 5 mg', 10, 46, 'H'],
  ['Loperamide 2 Capsule', ARKA, 'Loperamide 2 mg', 10, 24],
  ['Losartan 50 Tablet', TARA, 'Losartan 50 mg', 15, 128, 'H'],
  ['Mefenamic Spas Tablet', KAVERI, 'Mefenamic acid + Dicyclomine', 10, 52, 'H'],
  ['Metformin 500 Tablet', ARKA, 'Metformin 500 mg', 20, 42.6, 'H'],
  ['Metformin 1000 SR Tablet', ARKA, 'Metformin 1000 mg', 15, 66, 'H'],
  ['Metoprolol 25 XL Tablet', NEEL, 'Metoprolol 25 mg', 15, 71, 'H'],
  ['Metronidazole 400 Tablet', TARA, 'Metronidazole 400 mg', 15, 25.8, 'H'],
  ['Montelukast LC Tablet', KAVERI, 'Montelukast 10 mg + Levocetirizine 5 mg', 10, 184, 'H'],
  ['Mouth Ulcer Gel 10 g', OJAS, 'Choline salicylate + Lignocaine', 'tube', 84],
  ['Multivitamin Syrup 200 ml', OJAS, 'Multivitamins + Zinc', 'bottle', 172],
  ['Mupirocin Ointment 5 g', NEEL, 'Mupirocin 2%', 'tube', 114, 'H'],
  ['Nasal Spray 10 ml', TARA, 'Xylometazoline 0.1%', 'bottle', 98],
  ['Ofloxacin OZ Tablet', ARKA, 'Ofloxacin 200 mg + Ornidazole 500 mg', 10, 138, 'H'],
  ['Omeprazole 20 Capsule', NEEL, 'Omeprazole 20 mg', 20, 61, 'H'],
  ['Ondansetron 4 Tablet', KAVERI, 'Ondansetron 4 mg', 10, 54, 'H'],
  ['ORS Orange Sachet', OJAS, 'Oral rehydration salts', 'piece', 22],
  ['Pain Balm 25 g', OJAS, 'Menthol + Methyl salicylate', 'bottle', 85],
  ['Pantoprazole 40 Tablet', NEEL, 'Pantoprazole 40 mg', 15, 155, 'H'],
  ['Pantoprazole DSR Capsule', NEEL, 'Pantoprazole 40 mg + Domperidone 30 mg', 15, 199, 'H'],
  ['Paracare 650 Tablet', TARA, 'Paracetamol 650 mg', 15, 28.5],
  ['Paracetamol 500 Tablet', ARKA, 'Paracetamol 500 mg', 15, 15.3],
  ['Paracetamol 650 Tablet', ARKA, 'Paracetamol 650 mg', 15, 33.6],
  ['Paracetamol Suspension 60 ml', ARKA, 'Paracetamol 250 mg/5 ml', 'bottle', 44],
  ['Paracin 650 Tablet', OJAS, 'Paracetamol 650 mg', 15, 31.2],
  ['Paracool 650 Tablet', NEEL, 'Paracetamol 650 mg', 15, 30],
  ['Prednisolone 10 Tablet', KAVERI, 'Prednisolone 10 mg', 15, 20.4, 'H'],
  ['Pregabalin 75 Capsule', TARA, 'Pregabalin 75 mg', 10, 168, 'H'],
  ['Rabeprazole 20 Tablet', KAVERI, 'Rabeprazole 20 mg', 15, 124, 'H'],
  ['Rosuvastatin 10 Tablet', TARA, 'Rosuvastatin 10 mg', 15, 246, 'H'],
  ['Salbutamol Inhaler', KAVERI, 'Salbutamol 100 mcg', 'piece', 158, 'H'],
  ['Sunscreen SPF 50 Gel 50 g', OJAS, null, 'tube', 480],
  ['Surgical Mask Pack of 10', SURYA, null, 'box', 60],
  ['Telmisartan 40 Tablet', ARKA, 'Telmisartan 40 mg', 15, 113, 'H'],
  ['Thyroxine 50 Tablet', NEEL, 'Thyroxine 50 mcg', 30, 48, 'H'],
  ['Vitamin C 500 Chewable Tablet', OJAS, 'Ascorbic acid 500 mg', 15, 25],
  ['Vitamin D3 60K Capsule', TARA, 'Cholecalciferol 60,000 IU', 4, 132],
];

const TAX_BY_NAME = {
  'Digital Thermometer': { hsn: '9025', hasExpiry: false },
  'Hand Sanitiser 100 ml': { hsn: '3808', gstRate: 18 },
  'Sunscreen SPF 50 Gel 50 g': { hsn: '3304', gstRate: 18 },
  'Isabgol Husk 100 g': { hsn: '1211', gstRate: 12 },
  'Pain Balm 25 g': { gstRate: 12 },
};

const describePack = (name, pack) =>
  typeof pack === 'number'
    ? {
        unitsPerPack: pack,
        packUnit: 'strip',
        looseUnit: name.endsWith('Capsule') ? 'capsule' : 'tablet',
      }
    : { unitsPerPack: 1, packUnit: pack, looseUnit: 'piece' };

export const DEMO_MEDICINES = MEDICINE_ROWS.map(
  ([name, manufacturer, composition, pack, mrpRupees, schedule = 'none']) => ({
    name,
    manufacturer,
    composition,
    schedule,
    hsn: composition === null ? '3005' : '3004',
    gstRate: 5,
    hasExpiry: true,
    mrpPaise: Math.round(mrpRupees * 100),
    ...describePack(name, pack),
    ...TAX_BY_NAME[name],
  })
);
