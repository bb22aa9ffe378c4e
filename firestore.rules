rules_version = '2';

// Whatever is not allowed here is denied. docs/security.md explains each part.
service cloud.firestore {
  match /databases/{database}/documents {

    // ---- Content, which no client writes

    function holdsWanderer() {
      return request.auth != null
        && get(/databases/$(database)/documents/users/$(request.auth.uid)/entitlement/current)
          .data.wandererUntil > request.time;
    }

    function cityIsOpen() {
      return get(/databases/$(database)/documents/cities/$(resource.data.cityId)).data.tier == 'free'
        || holdsWanderer();
    }

    match /cities/{id} { allow read; }
    match /categories/{id} { allow read; }
    match /interests/{id} { allow read; }
    match /activities/{id} { allow read; }
    match /places/{id} { allow read: if cityIsOpen(); }
    match /meetups/{id} { allow read: if cityIsOpen(); }
    match /emergency/{id} { allow read: if cityIsOpen(); }
    match /phrases/{id} { allow read: if cityIsOpen(); }

    // ---- Field types. A missing field is an error, which denies.

    function whole(value, least, most) { return value is int && value >= least && value <= most; }
    function text(value, least, most) { return value is string && value.size() >= least && value.size() <= most; }
    function isId(value) { return text(value, 1, 128); }
    function isName(value) { return text(value, 1, 200); }
    function isDate(value) { return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])'); }
    function isCurrency(value) { return value.matches('[A-Z]{3}'); }
    function isMoney(value, least) { return whole(value, least, 999999999999); }
    function isStamp(value) { return whole(value, 1, 999999999999999); }
    function idList(value, least, most) {
      return value is list && value.size() >= least && value.size() <= most
        && value.join('').size() <= most * 128;
    }
    function only(d, fields) { return d.keys().hasOnly(fields.concat(['updatedAt', 'syncedAt'])); }

    // ---- Shapes of a user's records

    function isTombstone(d) { return only(d, ['deleted']) && d.deleted == true; }

    function isProfile(d) {
      return only(d, ['pace', 'budget', 'categoryIds', 'interestIds', 'company', 'skills', 'homeCurrency'])
        && d.pace in ['slow', 'medium', 'fast']
        && whole(d.budget, 1, 4)
        && idList(d.categoryIds, 1, 50)
        && idList(d.interestIds, 0, 300)
        && whole(d.company, 0, 100)
        && d.skills is map && idList(d.skills.keys(), 0, 50) && d.skills.values().hasOnly([1, 2, 3])
        && isCurrency(d.homeCurrency);
    }

    function isTrip(d) {
      return only(d, ['name', 'cityIds', 'startDate', 'endDate', 'dailyLimit', 'currency'])
        && text(d.name, 1, 80)
        && idList(d.cityIds, 0, 50)
        && isDate(d.startDate)
        && (d.endDate == null || (isDate(d.endDate) && d.endDate >= d.startDate))
        && (d.dailyLimit == null || isMoney(d.dailyLimit, 1))
        && isCurrency(d.currency);
    }

    function isExpense(d) {
      return only(d, ['tripId', 'amount', 'currency', 'rate', 'homeAmount', 'homeCurrency', 'category',
                      'note', 'date', 'createdAt'])
        && isId(d.tripId)
        && isMoney(d.amount, 1) && isCurrency(d.currency)
        && d.rate is number && d.rate > 0 && d.rate < 1000000000000
        && isMoney(d.homeAmount, 0) && isCurrency(d.homeCurrency)
        && d.category in ['food', 'stay', 'transport', 'activity', 'other']
        && text(d.note, 0, 200)
        && isDate(d.date) && isStamp(d.createdAt);
    }

    function isEntry(d) {
      return only(d, ['tripId', 'date', 'cityId', 'cityName', 'placeId', 'placeName', 'text', 'photoId',
                      'createdAt'])
        && isId(d.tripId)
        && text(d.text, 1, 10000)
        && (d.cityId == null ? d.cityName == null : isId(d.cityId) && isName(d.cityName))
        && (d.placeId == null ? d.placeName == null : isId(d.placeId) && isName(d.placeName))
        && (d.photoId == null || d.photoId.matches('[A-Za-z0-9-]{1,64}'))
        && isDate(d.date) && isStamp(d.createdAt);
    }

    function isPhoto(d) { return only(d, ['data']) && text(d.data, 1, 900000); }

    function isSave(d) {
      return only(d, ['name', 'cityId', 'cityName', 'categoryId', 'soloScore', 'socialScore', 'savedAt'])
        && isName(d.name) && isId(d.cityId) && isName(d.cityName) && isId(d.categoryId)
        && whole(d.soloScore, 0, 100) && whole(d.socialScore, 0, 100)
        && isStamp(d.savedAt);
    }

    // ---- A user's records. Deleting is writing a tombstone; only deleteAccount removes documents.

    match /users/{uid} {
      function isOwner() { return request.auth != null && request.auth.uid == uid; }
      function sent() { return request.resource.data; }

      // Firestore keeps the last write to arrive, so the rules refuse one that isn't newer.
      // A deleted account's token outlives it by up to an hour, hence the marker.
      function mayWrite() {
        return isOwner()
          && sent().syncedAt == request.time
          && isStamp(sent().updatedAt)
          && (resource == null || sent().updatedAt > resource.data.updatedAt)
          && !exists(/databases/$(database)/documents/deletedAccounts/$(uid));
      }

      allow get: if isOwner();
      allow create, update: if mayWrite() && isProfile(sent());

      match /entitlement/current {
        allow get: if isOwner();
      }
      match /trips/{id} {
        allow read: if isOwner();
        allow create, update: if mayWrite() && (isTombstone(sent()) || isTrip(sent()));
      }
      match /expenses/{id} {
        allow read: if isOwner();
        allow create, update: if mayWrite() && (isTombstone(sent()) || isExpense(sent()));
      }
      match /journal/{id} {
        allow read: if isOwner();
        allow create, update: if mayWrite() && (isTombstone(sent()) || isEntry(sent()));
      }
      match /photos/{id} {
        allow read: if isOwner();
        allow create, update: if mayWrite() && (isTombstone(sent()) || isPhoto(sent()));
      }
      match /saved/{id} {
        allow read: if isOwner();
        allow create, update: if mayWrite() && (isTombstone(sent()) || isSave(sent()));
      }
    }
  }
}
