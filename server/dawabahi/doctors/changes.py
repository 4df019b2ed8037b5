from dawabahi.core.schemas import Instant, LongText, Name, ShortText
from dawabahi.doctors.models import Doctor
from dawabahi.sync.change_types import ChangeType, Payload
from dawabahi.sync.rows import UNSET, EditRow


class DoctorEdit(EditRow):
    record_class = Doctor

    name: Name = UNSET
    specialty: ShortText | None = None
    clinic: ShortText | None = None
    phone: ShortText | None = None
    address: LongText | None = None
    archived_at: Instant | None = None


class DoctorSavePayload(Payload):
    doctors: tuple[DoctorEdit, ...]


DOCTOR_CHANGE_TYPES = [ChangeType("doctor.save", DoctorSavePayload)]
