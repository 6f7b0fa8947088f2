rules_version = '2';

// The same rules guard every database. Whatever is not allowed here is denied, deletes included.
service cloud.firestore {
  match /databases/{database}/documents {
    function pathOf(kind, id) {
      return /databases/$(database)/documents/$(kind)/$(id);
    }

    function isInGoodStanding(user) {
      return user.active == true
        && user.environmentId == database
        && (user.get('signedOutAt', null) == null || request.auth.token.auth_time * 1000 > user.signedOutAt.toMillis());
    }

    // Read on each request, so that disabling a worker takes effect at once.
    function isMember() {
      return isInGoodStanding(get(pathOf('users', request.auth.uid)).data);
    }

    function isMe(userId) {
      return isMember()
        && userId == request.auth.uid;
    }

    function data() {
      return request.resource.data;
    }

    // size() counts an emoji as two characters; people count it as one.
    function isText(value, max) {
      return value is string
        && (value.size() <= max || value.replace('[\\x{10000}-\\x{10FFFF}]', 'x').size() <= max);
    }

    function isFilled(value, max) {
      return isText(value, max)
        && value.trim() != '';
    }

    function isWithin(value, min, max) {
      return value >= min
        && value <= max;
    }

    function isCount(value, min, max) {
      return value is int
        && isWithin(value, min, max);
    }

    function isListOf(value, min, max) {
      return value is list
        && isWithin(value.size(), min, max);
    }

    function hasPosition() {
      return isWithin(data().lat, -90, 90)
        && isWithin(data().lng, -180, 180)
        && (data().accuracy == null || data().accuracy >= 0);
    }

    // Nothing can be attached to a record that is missing or erased.
    function isOnRecord(kind, id) {
      return get(pathOf(kind, id)).data.get('deleted', false) == false;
    }

    function isNewRecord(author, fields) {
      return data().keys().hasOnly(fields.concat([author, 'environmentId', 'ownerId', 'createdAt', 'updatedAt', 'rev', 'actionId']))
        && data().ownerId == request.auth.uid
        && data()[author] == request.auth.uid
        && data().environmentId == database
        && data().createdAt is timestamp
        && data().rev == 1;
    }

    function isOwnersEdit(editable) {
      return resource.data.ownerId == request.auth.uid
        && data().diff(resource.data).affectedKeys().hasOnly(editable.concat(['updatedAt', 'rev', 'actionId']))
        && data().rev == resource.data.rev + 1;
    }

    // A record is saved by its owner, one revision at a time, in one batch with a new Activity.
    function isSave(kind, id, author, fixed, editable) {
      let activity = pathOf('activities', data().actionId);
      return isMember()
        && (resource == null ? isNewRecord(author, fixed.concat(editable)) : isOwnersEdit(editable))
        && data().updatedAt == request.time
        && !exists(activity)
        && getAfter(activity).data.targetKind == kind
        && getAfter(activity).data.targetId == id;
    }

    match /environments/{id} {
      allow read: if database == '(default)';
    }

    match /{kind}/{id} {
      allow read: if isShared(kind)
        && isMember();

      function isShared(name) {
        return name in [
          'clients', 'encounters', 'notes', 'assessments', 'services', 'needsReports', 'encampments', 'campReports',
          'incidents', 'incidentLinks', 'photos', 'hazardReports', 'inventory', 'reservations', 'staff', 'providers',
          'assessmentTemplates', 'incidentTypes', 'serviceTypes', 'hazardTypes'
        ];
      }
    }

    match /users/{id} {
      // Finding no document is how sign-in learns that an account belongs to another environment.
      allow get: if id == request.auth.uid
        && (resource == null || isInGoodStanding(resource.data));
      allow update: if isMe(id)
        && data().diff(resource.data).affectedKeys().hasOnly(['pushToken'])
        && (data().get('pushToken', null) == null || isFilled(data().pushToken, 1000));
    }

    match /activities/{id} {
      // Asking for a missing one is how the outbox tells a refusal from a lost reply.
      allow get: if isMember()
        && resource == null;
      allow read: if isMe(resource.data.userId);
      allow create: if isMe(data().userId)
        && data().keys().hasOnly(['userId', 'verb', 'targetKind', 'targetId', 'subjectKind', 'subjectId', 'at', 'updatedAt'])
        && isFilled(data().verb, 80)
        && data().subjectKind in ['clients', 'encampments', 'incidents', 'hazardReports']
        && isFilled(data().subjectId, 128)
        && data().at is timestamp
        && data().updatedAt == request.time
        && getAfter(pathOf(data().targetKind, data().targetId)).data.actionId == id;
    }

    match /clients/{id} {
      allow create, update: if isSave('clients', id, 'createdBy', [], ['firstName', 'alias', 'birthYear', 'description'])
        && isText(data().firstName, 80)
        && isText(data().alias, 80)
        && (data().firstName.trim() != '' || data().alias.trim() != '')
        && (data().birthYear == null || isCount(data().birthYear, 1900, request.time.year() + 1))
        && isText(data().description, 2000);
    }

    match /encounters/{id} {
      allow create, update: if isSave('encounters', id, 'userId', ['clientId', 'lat', 'lng', 'accuracy', 'at', 'chatChannel'], ['note'])
        && isOnRecord('clients', data().clientId)
        && hasPosition()
        && data().at is timestamp
        && data().chatChannel == 'encounters_' + id
        && isText(data().note, 2000);
    }

    match /notes/{id} {
      allow create, update: if isSave('notes', id, 'authorId', ['clientId'], ['body'])
        && isOnRecord('clients', data().clientId)
        && isFilled(data().body, 5000);
    }

    match /assessments/{id} {
      allow create, update: if isSave('assessments', id, 'createdBy', ['clientId', 'templateId', 'title', 'questions'], ['answers', 'state', 'completedAt'])
        && (resource == null || resource.data.state == 'draft')
        && isOnRecord('clients', data().clientId)
        && isFilled(data().templateId, 128)
        && isFilled(data().title, 200)
        && isListOf(data().questions, 1, 200)
        && data().answers.keys().size() <= data().questions.size()
        && (isDraft() || isCompleted());

      function isDraft() {
        return data().state == 'draft'
          && data().completedAt == null;
      }

      function isCompleted() {
        return data().state == 'completed'
          && data().completedAt is timestamp
          && data().answers.size() == data().questions.size()
          && !data().answers.values().hasAny(['', null]);
      }
    }

    match /services/{id} {
      allow create, update: if isSave('services', id, 'createdBy', ['clientId'], ['serviceType', 'quantity', 'date', 'notes'])
        && isOnRecord('clients', data().clientId)
        && isFilled(data().serviceType, 80)
        && isCount(data().quantity, 1, 10000)
        && data().date.matches('\\d{4}-\\d{2}-\\d{2}')
        && isText(data().notes, 2000);
    }

    match /needsReports/{id} {
      allow create: if isSave('needsReports', id, 'createdBy', ['clientId', 'needs', 'at'], [])
        && isOnRecord('clients', data().clientId)
        && isListOf(data().needs, 0, 8)
        && data().needs.hasOnly(['woman', 'man', 'children', 'couple', 'pet', 'serviceAnimal', 'stepFree', 'noId'])
        && data().at is timestamp;
    }

    match /encampments/{id} {
      allow create, update: if isSave('encampments', id, 'createdBy', [], ['name', 'description', 'lat', 'lng', 'accuracy'])
        && isFilled(data().name, 80)
        && isText(data().description, 2000)
        && hasPosition();
    }

    match /campReports/{id} {
      allow create: if isSave('campReports', id, 'createdBy', ['encampmentId', 'status', 'at'], [])
        && isOnRecord('encampments', data().encampmentId)
        && data().status in ['active', 'cleared']
        && data().at is timestamp;
    }

    match /incidents/{id} {
      allow create, update: if isSave('incidents', id, 'createdBy', ['chatChannel'], ['typeId', 'name', 'description', 'lat', 'lng', 'accuracy'])
        && isFilled(data().typeId, 128)
        && isFilled(data().name, 80)
        && isText(data().description, 2000)
        && hasPosition()
        && data().chatChannel == 'incidents_' + id;
    }

    match /incidentLinks/{id} {
      allow create: if isSave('incidentLinks', id, 'createdBy', ['incidentId', 'targetKind', 'targetId', 'linked', 'at'], [])
        && isOnRecord('incidents', data().incidentId)
        && data().targetKind in ['clients', 'encampments']
        && isOnRecord(data().targetKind, data().targetId)
        && data().linked is bool
        && data().at is timestamp;
    }

    match /photos/{id} {
      // The bytes go first, through the media function. A hazard's photo arrives before its report.
      allow create, update: if isSave('photos', id, 'createdBy', ['parentKind', 'parentId'], ['caption', 'removed'])
        && (resource != null || get(pathOf('media', id)).data.ownerId == request.auth.uid)
        && (resource == null || resource.data.removed == false)
        && data().parentKind in ['clients', 'encampments', 'incidents', 'hazardReports']
        && (data().parentKind == 'hazardReports' || isOnRecord(data().parentKind, data().parentId))
        && isText(data().caption, 200)
        && data().removed is bool;
    }

    match /hazardReports/{id} {
      allow create: if isSave('hazardReports', id, 'createdBy', ['encampmentId', 'incidentId', 'type', 'description', 'lat', 'lng', 'accuracy', 'photoKey', 'providerIds'], [])
        && (data().encampmentId == null || isOnRecord('encampments', data().encampmentId))
        && (data().incidentId == null || isOnRecord('incidents', data().incidentId))
        && isFilled(data().type, 80)
        && isText(data().description, 2000)
        && hasPosition()
        && (data().photoKey == null || wasTakenForIt(get(pathOf('photos', data().photoKey)).data))
        && isListOf(data().providerIds, 1, 20);

      // A notice leaves the organisation, so it can never carry a client's portrait.
      function wasTakenForIt(photo) {
        return photo.parentKind == 'hazardReports'
          && photo.parentId == id;
      }
    }

    function isChat(channel) {
      return channel.matches('(incidents|encounters)_.+')
        && isOnRecord(channel.split('_')[0], channel.replace('^[a-z]+_', ''));
    }

    match /channels/{channel}/messages/{id} {
      allow read: if isMember();
      allow create: if isMe(data().senderId)
        && data().keys().hasOnly(['channel', 'senderId', 'key', 'text', 'sentAt', 'updatedAt'])
        && data().channel == channel
        && isChat(channel)
        && data().key.matches('[\\w-]{1,128}')
        && isFilled(data().text, 2000)
        && data().sentAt == request.time
        && data().updatedAt == request.time;
    }

    match /chatFollows/{id} {
      allow read: if isMe(resource.data.userId);
      allow create, update: if isMe(data().userId)
        && data().keys().hasOnly(['userId', 'channel', 'muted', 'updatedAt'])
        && id == data().userId + '_' + data().channel
        && isChat(data().channel)
        && data().get('muted', false) is bool
        && data().updatedAt == request.time;
    }
  }
}
