export default { MEMBER_ERASED: 409, LAST_ADMIN_OF: 409 };
