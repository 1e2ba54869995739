rules_version = '2';

// Every path that is not matched here is denied. Cloud Functions bypass these rules and make all
// writes, except a user's own profile fields and a recipient's `readAt`.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // An ID token stays valid for up to an hour after revocation; `minAuthTime` excludes it.
    function isSignedInSince(minAuthTime) {
      return request.auth.token.auth_time * 1000 >= minAuthTime;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && isSignedInSince(resource.data.get('minAuthTime', 0))
        && changesOnly(['name', 'pushToken'])
        && isText(request.resource.data.name, 100)
        && (request.resource.data.pushToken == null || isText(request.resource.data.pushToken, 4096));
    }

    // Serves the collection-group query that lists a user's agencies.
    match /{path=**}/memberships/{userId} {
      allow list: if isUser(resource.data.userId) && resource.data.status == 'active';
    }

    match /agencies/{agencyId} {
      function getMembership() {
        return get(/databases/$(database)/documents/agencies/$(agencyId)/memberships/$(request.auth.uid)).data;
      }

      function isMember() {
        return request.auth != null
          && getMembership().status == 'active'
          && isSignedInSince(getMembership().get('minAuthTime', 0));
      }

      function isAdminOrUser(userId) {
        return isMember() && (getMembership().role == 'admin' || isUser(userId));
      }

      function canReadWorkerRecord() {
        return isMember() && (getMembership().role == 'admin' || isUser(resource.data.staffUserId));
      }

      allow get: if isMember();

      match /memberships/{userId} {
        allow read: if isAdminOrUser(userId);
      }

      match /sites/{siteId} {
        allow read: if isMember();
      }

      match /shifts/{shiftId} {
        allow read: if canReadWorkerRecord() || (isMember() && resource.data.isOffered == true);
      }

      match /{collectionName}/{documentId} {
        allow read: if collectionName in [
            'clockEvents', 'chainHeads', 'shiftNotes', 'attendanceReports',
            'timesheetLines', 'adjustments', 'timeRequests'
          ] && canReadWorkerRecord();
      }

      match /summaryExports/{exportId} {
        allow read: if isMember() && getMembership().role == 'admin';
      }

      match /messages/{messageId} {
        allow read: if isMember() && isUser(resource.data.toUserId);
        allow update: if isMember()
          && isUser(resource.data.toUserId)
          && changesOnly(['readAt'])
          && request.resource.data.readAt is int;
      }
    }
  }
}
