openapi: 3.0.3
info:
  title: Sayso API
  version: 1.0.0
paths:
  /apps:
    get:
      operationId: listApps
      tags:
      - apps
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/MiniApp'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: saveApp
      tags:
      - apps
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveAppRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MiniAppDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /apps/{appId}:
    get:
      operationId: getApp
      parameters:
      - in: path
        name: appId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - apps
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MiniAppDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: renameApp
      parameters:
      - in: path
        name: appId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - apps
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMiniAppRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MiniAppDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteApp
      parameters:
      - in: path
        name: appId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - apps
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /apps/{appId}/data:
    get:
      operationId: getAppData
      parameters:
      - in: path
        name: appId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - apps
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AppData'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    put:
      operationId: writeAppData
      parameters:
      - in: path
        name: appId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - apps
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppDataWriteRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AppDataRevision'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /apps/{appId}/versions:
    get:
      operationId: listAppVersions
      parameters:
      - in: path
        name: appId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - apps
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AppVersion'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /apps/{appId}/versions/{versionId}/restore:
    post:
      operationId: restoreAppVersion
      parameters:
      - in: path
        name: appId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: versionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - apps
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MiniAppDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /assistant/stream:
    post:
      operationId: streamReply
      description: Store a message and stream its reply. Repeating a `replyId` returns
        the stored reply.
      tags:
      - assistant
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReplyRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/event-stream:
              schema:
                $ref: '#/components/schemas/StreamEvent'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/code:
    post:
      operationId: requestSignInCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/passkeys:
    get:
      operationId: listPasskeys
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Passkey'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: registerPasskey
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeyRegistrationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passkey'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/passkeys/{passkeyId}:
    delete:
      operationId: deletePasskey
      parameters:
      - in: path
        name: passkeyId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/passkeys/registration-options:
    post:
      operationId: createPasskeyRegistrationOptions
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeyRegistrationOptions'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/passkeys/sign-in-options:
    post:
      operationId: createPasskeySignInOptions
      tags:
      - auth
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeySignInOptions'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/passkeys/verify:
    post:
      operationId: verifyPasskey
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeyAssertionRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/sign-out:
    post:
      operationId: signOut
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/sign-out-others:
    post:
      operationId: signOutOthers
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/verify:
    post:
      operationId: verifySignInCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeVerificationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /builds:
    get:
      operationId: listBuilds
      description: List the newest builds that are running, failed or waiting to be
        saved.
      tags:
      - builds
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Build'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createBuild
      description: Queue a build. Repeating its id returns the same build and uses
        no quota.
      tags:
      - builds
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BuildRequest'
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BuildDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /builds/{buildId}:
    get:
      operationId: getBuild
      parameters:
      - in: path
        name: buildId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - builds
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BuildDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /builds/{buildId}/cancel:
    post:
      operationId: cancelBuild
      description: Stop or discard a build. One that produced a version is returned
        unchanged.
      parameters:
      - in: path
        name: buildId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - builds
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BuildDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /conversations:
    get:
      operationId: listConversations
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedConversationList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /conversations/{conversationId}:
    get:
      operationId: getConversation
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: renameConversation
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedConversationRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteConversation
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /conversations/{conversationId}/messages:
    get:
      operationId: listMessages
      parameters:
      - in: path
        name: conversationId
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /conversations/search:
    post:
      operationId: searchConversations
      description: Find conversations by title. The query is in the body to keep it
        out of proxy logs.
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConversationSearchRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Conversation'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /events:
    get:
      operationId: listEvents
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEventList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createEvent
      description: Create an event. The same id again returns the stored event.
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewEventRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /events/{eventId}:
    patch:
      operationId: updateEvent
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedEventFieldsRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteEvent
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /exports:
    post:
      operationId: createExport
      tags:
      - exports
      security:
      - tokenAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DataExport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /exports/{exportId}:
    get:
      operationId: getExport
      parameters:
      - in: path
        name: exportId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DataExport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /exports/{exportId}/file:
    get:
      operationId: downloadExport
      parameters:
      - in: path
        name: exportId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /health:
    get:
      operationId: getHealth
      tags:
      - health
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /home/command:
    post:
      operationId: sendDeviceCommand
      description: Run a command and return each device's outcome, as read back from
        the hub.
      tags:
      - home
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceCommandRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DeviceCommandResult'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /home/devices:
    get:
      operationId: listDevices
      description: Return the stored devices without calling the hub.
      tags:
      - home
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /home/devices/refresh:
    post:
      operationId: refreshDevices
      description: Fetch the devices from the hub, store them and return them.
      tags:
      - home
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /home/link:
    get:
      operationId: getHomeLink
      tags:
      - home
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HomeLinkLookup'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    put:
      operationId: linkHub
      description: Test the address and token by fetching the devices. Nothing is
        saved when that fails.
      tags:
      - home
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HubCredentialsRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HomeLink'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: unlinkHub
      tags:
      - home
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /me:
    get:
      operationId: getMe
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateMe
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /me/account:
    delete:
      operationId: deleteAccount
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /me/data:
    delete:
      operationId: deleteAllData
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /messages/{messageId}:
    get:
      operationId: getMessage
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /messages/{messageId}/action/cancel:
    post:
      operationId: cancelAction
      description: Cancel a proposed action. In any other state the message is returned
        unchanged.
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /messages/{messageId}/action/confirm:
    post:
      operationId: confirmAction
      description: Run a proposed action. In any other state the message is returned
        unchanged.
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConfirmActionRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /messages/{messageId}/action/result:
    post:
      operationId: reportActionResult
      description: Record how a call ended on the phone. Any other action is returned
        unchanged.
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionResultRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /messages/{messageId}/stop:
    post:
      operationId: stopMessage
      description: Stop a streaming reply. Any other message is returned unchanged.
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StopMessageRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /reminders:
    get:
      operationId: listReminders
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - reminders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReminderList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createReminder
      description: Create a reminder. The same id again returns the stored reminder.
      tags:
      - reminders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewReminderRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reminder'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /reminders/{reminderId}:
    patch:
      operationId: updateReminder
      parameters:
      - in: path
        name: reminderId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reminders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedReminderFieldsRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reminder'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteReminder
      parameters:
      - in: path
        name: reminderId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reminders
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
components:
  schemas:
    Action:
      oneOf:
      - $ref: '#/components/schemas/SetReminderAction'
      - $ref: '#/components/schemas/CreateEventAction'
      - $ref: '#/components/schemas/CallContactAction'
      - $ref: '#/components/schemas/DeviceCommandAction'
      - $ref: '#/components/schemas/BuildAppAction'
      - $ref: '#/components/schemas/EditAppAction'
      discriminator:
        propertyName: type
        mapping:
          set_reminder: '#/components/schemas/SetReminderAction'
          create_event: '#/components/schemas/CreateEventAction'
          call_contact: '#/components/schemas/CallContactAction'
          device_command: '#/components/schemas/DeviceCommandAction'
          build_app: '#/components/schemas/BuildAppAction'
          edit_app: '#/components/schemas/EditAppAction'
    ActionDevice:
      type: object
      properties:
        entityId:
          type: string
        name:
          type: string
        area:
          type: string
          nullable: true
        state:
          type: string
        isEntrance:
          type: boolean
        outcome:
          enum:
          - done
          - unavailable
          - unchanged
          - refused
          type: string
          description: Present once the hub has answered.
      required:
      - area
      - entityId
      - isEntrance
      - name
      - state
    ActionResultRequest:
      type: object
      properties:
        error:
          enum:
          - contact_not_found
          - dialer_unavailable
          - null
          type: string
          nullable: true
          description: Null when the dialer opened.
      required:
      - error
    AppData:
      type: object
      properties:
        revision:
          type: integer
        entries:
          type: array
          items:
            $ref: '#/components/schemas/AppDataEntry'
      required:
      - entries
      - revision
    AppDataEntry:
      type: object
      properties:
        key:
          type: string
        value:
          type: string
        revision:
          type: integer
          maximum: 2147483647
          minimum: 0
          description: The app's data revision at the last write.
        writerId:
          type: string
          format: uuid
          nullable: true
      required:
      - key
      - revision
      - value
      - writerId
    AppDataRevision:
      type: object
      properties:
        revision:
          type: integer
          description: The key's revision, or 0 if it was removed.
      required:
      - revision
    AppDataWriteRequest:
      type: object
      description: A null value removes the key.
      properties:
        key:
          type: string
          minLength: 1
          maxLength: 200
        value:
          type: string
          nullable: true
          minLength: 1
          description: JSON text.
        baseRevision:
          type: integer
          minimum: 0
          description: The key's revision that the writer read, or 0 if the key was
            absent.
        writerId:
          type: string
          format: uuid
          description: One run of the app. Its successive writes do not conflict with
            each other.
      required:
      - baseRevision
      - key
      - value
    AppVersion:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        number:
          type: integer
          maximum: 2147483647
          minimum: 0
        instruction:
          type: string
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - id
      - instruction
      - number
    AssertionResponseRequest:
      type: object
      properties:
        clientDataJSON:
          type: string
          minLength: 1
          maxLength: 16384
        authenticatorData:
          type: string
          minLength: 1
          maxLength: 16384
        signature:
          type: string
          minLength: 1
          maxLength: 16384
        userHandle:
          type: string
          minLength: 1
          maxLength: 16384
      required:
      - authenticatorData
      - clientDataJSON
      - signature
    AttestationResponseRequest:
      type: object
      properties:
        clientDataJSON:
          type: string
          minLength: 1
          maxLength: 16384
        attestationObject:
          type: string
          minLength: 1
          maxLength: 16384
      required:
      - attestationObject
      - clientDataJSON
    AuthenticatorSelection:
      type: object
      properties:
        residentKey:
          enum:
          - required
          type: string
        requireResidentKey:
          type: boolean
        userVerification:
          enum:
          - required
          type: string
      required:
      - requireResidentKey
      - residentKey
      - userVerification
    Build:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - create
          - improve
          type: string
        appId:
          type: string
          format: uuid
          nullable: true
        prompt:
          type: string
          description: The description, or the instruction to improve.
        name:
          type: string
          readOnly: true
        status:
          enum:
          - queued
          - generating
          - validating
          - done
          - failed
          - cancelled
          type: string
          readOnly: true
        lineCount:
          type: integer
        errorCode:
          type: string
          description: Empty unless it failed.
        refusal:
          type: string
          readOnly: true
          description: The LLM's reason for refusing.
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - appId
      - createdAt
      - errorCode
      - id
      - kind
      - lineCount
      - name
      - prompt
      - refusal
      - status
    BuildAppAction:
      type: object
      description: A member of the `Action` union. Subclasses add `type` and `args`.
      properties:
        state:
          enum:
          - proposed
          - confirmed
          - done
          - cancelled
          - failed
          type: string
        error:
          type: string
          nullable: true
          description: The error code of a failed action.
        type:
          enum:
          - build_app
          type: string
        args:
          $ref: '#/components/schemas/BuildAppArgs'
      required:
      - args
      - error
      - state
      - type
    BuildAppArgs:
      type: object
      properties:
        description:
          type: string
        name:
          type: string
        buildId:
          type: string
          format: uuid
          description: Present once the action is done.
      required:
      - description
      - name
    BuildDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - create
          - improve
          type: string
        appId:
          type: string
          format: uuid
          nullable: true
        prompt:
          type: string
          description: The description, or the instruction to improve.
        name:
          type: string
          readOnly: true
        status:
          enum:
          - queued
          - generating
          - validating
          - done
          - failed
          - cancelled
          type: string
          readOnly: true
        lineCount:
          type: integer
        errorCode:
          type: string
          description: Empty unless it failed.
        refusal:
          type: string
          readOnly: true
          description: The LLM's reason for refusing.
        createdAt:
          type: string
          format: date-time
          readOnly: true
        html:
          type: string
          description: The preview of a new app. Empty once it is saved.
      required:
      - appId
      - createdAt
      - errorCode
      - html
      - id
      - kind
      - lineCount
      - name
      - prompt
      - refusal
      - status
    BuildRequest:
      oneOf:
      - $ref: '#/components/schemas/NewAppBuildRequest'
      - $ref: '#/components/schemas/ImprovementBuildRequest'
    CallContactAction:
      type: object
      description: A member of the `Action` union. Subclasses add `type` and `args`.
      properties:
        state:
          enum:
          - proposed
          - confirmed
          - done
          - cancelled
          - failed
          type: string
        error:
          type: string
          nullable: true
          description: The error code of a failed action.
        type:
          enum:
          - call_contact
          type: string
        args:
          $ref: '#/components/schemas/CallContactArgs'
      required:
      - args
      - error
      - state
      - type
    CallContactArgs:
      type: object
      properties:
        contactName:
          type: string
      required:
      - contactName
    CodeVerificationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        locale:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[A-Za-z]{2,8}([-_][A-Za-z0-9]{1,8})*$
      required:
      - code
      - email
    ConfirmActionRequest:
      type: object
      properties:
        entityIds:
          type: array
          items:
            type: string
            minLength: 1
          description: The devices chosen from the candidates of a device command.
          maxItems: 1000
    Conversation:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          maxLength: 80
        preview:
          type: string
          readOnly: true
          description: Start of the last message's Markdown.
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - id
      - preview
      - title
      - updatedAt
    ConversationSearchRequest:
      type: object
      properties:
        query:
          type: string
          minLength: 1
          maxLength: 80
      required:
      - query
    CreateEventAction:
      type: object
      description: A member of the `Action` union. Subclasses add `type` and `args`.
      properties:
        state:
          enum:
          - proposed
          - confirmed
          - done
          - cancelled
          - failed
          type: string
        error:
          type: string
          nullable: true
          description: The error code of a failed action.
        type:
          enum:
          - create_event
          type: string
        args:
          $ref: '#/components/schemas/CreateEventArgs'
      required:
      - args
      - error
      - state
      - type
    CreateEventArgs:
      type: object
      properties:
        operation:
          enum:
          - create
          - update
          - delete
          type: string
        targetId:
          type: string
          format: uuid
          nullable: true
          description: Null until a new item is saved.
        timeZone:
          type: string
        recurrence:
          allOf:
          - $ref: '#/components/schemas/Recurrence'
          nullable: true
        title:
          type: string
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
          nullable: true
        allDay:
          type: boolean
        alarmMinutesBefore:
          type: integer
          nullable: true
        previous:
          allOf:
          - $ref: '#/components/schemas/EventValues'
          nullable: true
          description: Null for a new event.
        overlaps:
          type: array
          items:
            $ref: '#/components/schemas/OverlappingEvent'
      required:
      - alarmMinutesBefore
      - allDay
      - end
      - operation
      - overlaps
      - previous
      - recurrence
      - start
      - targetId
      - timeZone
      - title
    CredentialDescriptor:
      type: object
      properties:
        type:
          enum:
          - public-key
          type: string
        id:
          type: string
          maxLength: 16384
      required:
      - id
      - type
    CredentialParameters:
      type: object
      properties:
        type:
          enum:
          - public-key
          type: string
        alg:
          type: integer
      required:
      - alg
      - type
    DataExport:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          enum:
          - pending
          - done
          - failed
          type: string
      required:
      - id
      - status
    Device:
      type: object
      properties:
        entityId:
          type: string
        name:
          type: string
        domain:
          enum:
          - light
          - switch
          - fan
          - cover
          - other
          type: string
        area:
          type: string
          nullable: true
        state:
          type: string
        brightness:
          type: integer
          maximum: 255
          minimum: 0
          nullable: true
        isDimmable:
          type: boolean
          nullable: true
          description: Null until the hub reveals it.
        isEntrance:
          type: boolean
          description: A garage door, door or gate, or a group that has one.
        unit:
          type: string
          nullable: true
      required:
      - area
      - brightness
      - domain
      - entityId
      - isDimmable
      - isEntrance
      - name
      - state
      - unit
    DeviceCommandAction:
      type: object
      description: A member of the `Action` union. Subclasses add `type` and `args`.
      properties:
        state:
          enum:
          - proposed
          - confirmed
          - done
          - cancelled
          - failed
          type: string
        error:
          type: string
          nullable: true
          description: The error code of a failed action.
        type:
          enum:
          - device_command
          type: string
        args:
          $ref: '#/components/schemas/DeviceCommandArgs'
      required:
      - args
      - error
      - state
      - type
    DeviceCommandArgs:
      type: object
      properties:
        command:
          enum:
          - turn_on
          - turn_off
          - set_brightness
          - open
          - close
          type: string
        brightness:
          type: integer
          nullable: true
        entityIds:
          type: array
          items:
            type: string
          description: Empty while the user must choose.
        candidateEntityIds:
          type: array
          items:
            type: string
        devices:
          type: array
          items:
            $ref: '#/components/schemas/ActionDevice'
          description: The selected devices, or the candidates.
      required:
      - brightness
      - candidateEntityIds
      - command
      - devices
      - entityIds
    DeviceCommandRequest:
      type: object
      description: One command for one or more devices.
      properties:
        command:
          enum:
          - turn_on
          - turn_off
          - set_brightness
          - open
          - close
          type: string
          description: 'open and close are for covers: blinds, curtains, doors.'
        brightness:
          type: integer
          maximum: 255
          minimum: 0
          nullable: true
          description: Required with set_brightness. 0 to 255, so 50% is 128 and 100%
            is 255.
        entityIds:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 255
          maxItems: 1000
          minItems: 1
      required:
      - command
      - entityIds
    DeviceCommandResult:
      type: object
      properties:
        device:
          $ref: '#/components/schemas/Device'
        outcome:
          enum:
          - done
          - unavailable
          - unchanged
          - refused
          type: string
      required:
      - device
      - outcome
    DeviceList:
      type: object
      properties:
        devices:
          type: array
          items:
            $ref: '#/components/schemas/Device'
        updatedAt:
          type: string
          format: date-time
      required:
      - devices
      - updatedAt
    EditAppAction:
      type: object
      description: A member of the `Action` union. Subclasses add `type` and `args`.
      properties:
        state:
          enum:
          - proposed
          - confirmed
          - done
          - cancelled
          - failed
          type: string
        error:
          type: string
          nullable: true
          description: The error code of a failed action.
        type:
          enum:
          - edit_app
          type: string
        args:
          $ref: '#/components/schemas/EditAppArgs'
      required:
      - args
      - error
      - state
      - type
    EditAppArgs:
      type: object
      properties:
        appId:
          type: string
          format: uuid
        appName:
          type: string
        instruction:
          type: string
        buildId:
          type: string
          format: uuid
          description: Present once the action is done.
      required:
      - appId
      - appName
      - instruction
    Event:
      type: object
      properties:
        timeZone:
          type: string
          description: The zone in which occurrences keep their clock time.
        recurrence:
          allOf:
          - $ref: '#/components/schemas/Recurrence'
          nullable: true
        snoozedUntil:
          type: string
          format: date-time
          nullable: true
        title:
          type: string
          maxLength: 200
        start:
          type: string
          format: date-time
          description: For an all-day event, 00:00 UTC of its first date.
        end:
          type: string
          format: date-time
          nullable: true
          description: For an all-day event, 00:00 UTC of its last date.
        allDay:
          type: boolean
        alarmMinutesBefore:
          type: integer
          maximum: 10080
          minimum: 0
          nullable: true
        id:
          type: string
          format: uuid
      required:
      - alarmMinutesBefore
      - allDay
      - end
      - id
      - recurrence
      - snoozedUntil
      - start
      - timeZone
      - title
    EventValues:
      type: object
      properties:
        timeZone:
          type: string
        recurrence:
          allOf:
          - $ref: '#/components/schemas/Recurrence'
          nullable: true
        title:
          type: string
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
          nullable: true
        allDay:
          type: boolean
        alarmMinutesBefore:
          type: integer
          nullable: true
      required:
      - alarmMinutesBefore
      - allDay
      - end
      - recurrence
      - start
      - timeZone
      - title
    HomeLink:
      type: object
      properties:
        id:
          type: string
          format: uuid
        baseUrl:
          type: string
        status:
          enum:
          - ok
          - unreachable
          - unauthorized
          type: string
        lastCheckedAt:
          type: string
          format: date-time
      required:
      - baseUrl
      - id
      - lastCheckedAt
      - status
    HomeLinkLookup:
      type: object
      properties:
        link:
          allOf:
          - $ref: '#/components/schemas/HomeLink'
          nullable: true
      required:
      - link
    HubCredentialsRequest:
      type: object
      properties:
        baseUrl:
          type: string
          minLength: 1
          maxLength: 2048
        token:
          type: string
          minLength: 1
          maxLength: 4096
      required:
      - baseUrl
      - token
    ImprovementBuildRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        appId:
          type: string
          format: uuid
        instruction:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - appId
      - id
      - instruction
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        conversationId:
          type: string
          format: uuid
          readOnly: true
        role:
          enum:
          - user
          - assistant
          type: string
          readOnly: true
        content:
          type: string
          readOnly: true
        action:
          allOf:
          - $ref: '#/components/schemas/Action'
          readOnly: true
          nullable: true
        status:
          enum:
          - streaming
          - done
          - failed
          - stopped
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - action
      - content
      - conversationId
      - createdAt
      - id
      - role
      - status
    MiniApp:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 40
        currentVersionId:
          type: string
          format: uuid
          readOnly: true
        dataRevision:
          type: integer
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - currentVersionId
      - dataRevision
      - id
      - name
      - updatedAt
    MiniAppDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 40
        currentVersionId:
          type: string
          format: uuid
          readOnly: true
        dataRevision:
          type: integer
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        description:
          type: string
        versionNumber:
          type: integer
        html:
          type: string
      required:
      - createdAt
      - currentVersionId
      - dataRevision
      - description
      - html
      - id
      - name
      - updatedAt
      - versionNumber
    NewAppBuildRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        description:
          type: string
          minLength: 10
          maxLength: 2000
        name:
          type: string
          default: ''
          maxLength: 40
      required:
      - description
      - id
    NewEventRequest:
      type: object
      properties:
        timeZone:
          type: string
          minLength: 1
          description: The zone in which occurrences keep their clock time.
        recurrence:
          allOf:
          - $ref: '#/components/schemas/RecurrenceRequest'
          nullable: true
        snoozedUntil:
          type: string
          format: date-time
          nullable: true
        title:
          type: string
          minLength: 1
          maxLength: 200
        start:
          type: string
          format: date-time
          description: For an all-day event, 00:00 UTC of its first date.
        end:
          type: string
          format: date-time
          nullable: true
          description: For an all-day event, 00:00 UTC of its last date.
        allDay:
          type: boolean
        alarmMinutesBefore:
          type: integer
          maximum: 10080
          minimum: 0
          nullable: true
        id:
          type: string
          format: uuid
      required:
      - id
      - start
      - title
    NewReminderRequest:
      type: object
      properties:
        timeZone:
          type: string
          minLength: 1
          description: The zone in which occurrences keep their clock time.
        recurrence:
          allOf:
          - $ref: '#/components/schemas/RecurrenceRequest'
          nullable: true
        snoozedUntil:
          type: string
          format: date-time
          nullable: true
        text:
          type: string
          minLength: 1
          maxLength: 200
        dueAt:
          type: string
          format: date-time
        isAlarm:
          type: boolean
        done:
          type: boolean
          description: Ignored in a series.
        completedThrough:
          type: string
          format: date-time
          nullable: true
          description: In a series, occurrences at or before this instant are ticked.
        id:
          type: string
          format: uuid
      required:
      - dueAt
      - id
      - text
    OverlappingEvent:
      type: object
      properties:
        title:
          type: string
        start:
          type: string
          format: date-time
      required:
      - start
      - title
    PaginatedConversationList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Conversation'
        next:
          type: string
          nullable: true
      required:
      - results
      - next
    PaginatedEventList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Event'
        next:
          type: string
          nullable: true
      required:
      - results
      - next
    PaginatedMessageList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        next:
          type: string
          nullable: true
      required:
      - results
      - next
    PaginatedReminderList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Reminder'
        next:
          type: string
          nullable: true
      required:
      - results
      - next
    Passkey:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 80
        createdAt:
          type: string
          format: date-time
          readOnly: true
        lastUsedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - createdAt
      - id
      - lastUsedAt
      - name
    PasskeyAssertionRequest:
      type: object
      properties:
        type:
          enum:
          - public-key
          type: string
        id:
          type: string
          minLength: 1
          maxLength: 16384
        rawId:
          type: string
          minLength: 1
          maxLength: 16384
        response:
          $ref: '#/components/schemas/AssertionResponseRequest'
      required:
      - id
      - rawId
      - response
      - type
    PasskeyAttestationRequest:
      type: object
      properties:
        type:
          enum:
          - public-key
          type: string
        id:
          type: string
          minLength: 1
          maxLength: 16384
        rawId:
          type: string
          minLength: 1
          maxLength: 16384
        response:
          $ref: '#/components/schemas/AttestationResponseRequest'
      required:
      - id
      - rawId
      - response
      - type
    PasskeyRegistrationOptions:
      type: object
      properties:
        rp:
          $ref: '#/components/schemas/RelyingParty'
        user:
          $ref: '#/components/schemas/PasskeyUser'
        challenge:
          type: string
        pubKeyCredParams:
          type: array
          items:
            $ref: '#/components/schemas/CredentialParameters'
        excludeCredentials:
          type: array
          items:
            $ref: '#/components/schemas/CredentialDescriptor'
        authenticatorSelection:
          $ref: '#/components/schemas/AuthenticatorSelection'
      required:
      - authenticatorSelection
      - challenge
      - excludeCredentials
      - pubKeyCredParams
      - rp
      - user
    PasskeyRegistrationRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        credential:
          $ref: '#/components/schemas/PasskeyAttestationRequest'
      required:
      - credential
      - name
    PasskeySignInOptions:
      type: object
      properties:
        rpId:
          type: string
        challenge:
          type: string
        userVerification:
          enum:
          - required
          type: string
      required:
      - challenge
      - rpId
      - userVerification
    PasskeyUser:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        displayName:
          type: string
      required:
      - displayName
      - id
      - name
    PatchedConversationRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
    PatchedEventFieldsRequest:
      type: object
      properties:
        timeZone:
          type: string
          minLength: 1
          description: The zone in which occurrences keep their clock time.
        recurrence:
          allOf:
          - $ref: '#/components/schemas/RecurrenceRequest'
          nullable: true
        snoozedUntil:
          type: string
          format: date-time
          nullable: true
        title:
          type: string
          minLength: 1
          maxLength: 200
        start:
          type: string
          format: date-time
          description: For an all-day event, 00:00 UTC of its first date.
        end:
          type: string
          format: date-time
          nullable: true
          description: For an all-day event, 00:00 UTC of its last date.
        allDay:
          type: boolean
        alarmMinutesBefore:
          type: integer
          maximum: 10080
          minimum: 0
          nullable: true
    PatchedMiniAppRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
    PatchedReminderFieldsRequest:
      type: object
      properties:
        timeZone:
          type: string
          minLength: 1
          description: The zone in which occurrences keep their clock time.
        recurrence:
          allOf:
          - $ref: '#/components/schemas/RecurrenceRequest'
          nullable: true
        snoozedUntil:
          type: string
          format: date-time
          nullable: true
        text:
          type: string
          minLength: 1
          maxLength: 200
        dueAt:
          type: string
          format: date-time
        isAlarm:
          type: boolean
        done:
          type: boolean
          description: Ignored in a series.
        completedThrough:
          type: string
          format: date-time
          nullable: true
          description: In a series, occurrences at or before this instant are ticked.
    PatchedUserRequest:
      type: object
      properties:
        locale:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[A-Za-z]{2,8}([-_][A-Za-z0-9]{1,8})*$
        ttsRate:
          type: number
          format: double
          maximum: 2.0
          minimum: 0.5
        autoSpeak:
          type: boolean
    Recurrence:
      type: object
      properties:
        frequency:
          enum:
          - daily
          - weekly
          - monthly
          - yearly
          type: string
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: Weekly only, and required there. Monday is 1 and Sunday is
            7.
          maxItems: 7
          minItems: 1
        monthDay:
          type: integer
          maximum: 31
          minimum: 1
          description: Monthly only. Defaults to the day of the first start.
      required:
      - frequency
    RecurrenceRequest:
      type: object
      properties:
        frequency:
          enum:
          - daily
          - weekly
          - monthly
          - yearly
          type: string
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: Weekly only, and required there. Monday is 1 and Sunday is
            7.
          maxItems: 7
          minItems: 1
        monthDay:
          type: integer
          maximum: 31
          minimum: 1
          description: Monthly only. Defaults to the day of the first start.
      required:
      - frequency
    RelyingParty:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
      required:
      - id
      - name
    Reminder:
      type: object
      properties:
        timeZone:
          type: string
          description: The zone in which occurrences keep their clock time.
        recurrence:
          allOf:
          - $ref: '#/components/schemas/Recurrence'
          nullable: true
        snoozedUntil:
          type: string
          format: date-time
          nullable: true
        text:
          type: string
          maxLength: 200
        dueAt:
          type: string
          format: date-time
        isAlarm:
          type: boolean
        done:
          type: boolean
          description: Ignored in a series.
        completedThrough:
          type: string
          format: date-time
          nullable: true
          description: In a series, occurrences at or before this instant are ticked.
        id:
          type: string
          format: uuid
      required:
      - completedThrough
      - done
      - dueAt
      - id
      - isAlarm
      - recurrence
      - snoozedUntil
      - text
      - timeZone
    ReminderValues:
      type: object
      properties:
        timeZone:
          type: string
        recurrence:
          allOf:
          - $ref: '#/components/schemas/Recurrence'
          nullable: true
        text:
          type: string
        dueAt:
          type: string
          format: date-time
        isAlarm:
          type: boolean
        done:
          type: boolean
      required:
      - done
      - dueAt
      - isAlarm
      - recurrence
      - text
      - timeZone
    ReplyRequest:
      type: object
      properties:
        conversationId:
          type: string
          format: uuid
        messageId:
          type: string
          format: uuid
        replyId:
          type: string
          format: uuid
        content:
          type: string
          minLength: 1
          maxLength: 8000
        timeZone:
          type: string
          minLength: 1
        composedAt:
          type: string
          format: date-time
        inputMode:
          enum:
          - text
          - voice
          type: string
        uses24HourClock:
          type: boolean
          default: true
      required:
      - composedAt
      - content
      - conversationId
      - inputMode
      - messageId
      - replyId
      - timeZone
    SaveAppRequest:
      type: object
      properties:
        buildId:
          type: string
          format: uuid
        name:
          type: string
          default: ''
          description: Defaults to the build's name.
          maxLength: 40
        entries:
          type: array
          items:
            $ref: '#/components/schemas/StoredValueRequest'
          description: What was entered in the preview.
      required:
      - buildId
    SetReminderAction:
      type: object
      description: A member of the `Action` union. Subclasses add `type` and `args`.
      properties:
        state:
          enum:
          - proposed
          - confirmed
          - done
          - cancelled
          - failed
          type: string
        error:
          type: string
          nullable: true
          description: The error code of a failed action.
        type:
          enum:
          - set_reminder
          type: string
        args:
          $ref: '#/components/schemas/SetReminderArgs'
      required:
      - args
      - error
      - state
      - type
    SetReminderArgs:
      type: object
      properties:
        operation:
          enum:
          - create
          - update
          - delete
          type: string
        targetId:
          type: string
          format: uuid
          nullable: true
          description: Null until a new item is saved.
        timeZone:
          type: string
        recurrence:
          allOf:
          - $ref: '#/components/schemas/Recurrence'
          nullable: true
        text:
          type: string
        dueAt:
          type: string
          format: date-time
        isAlarm:
          type: boolean
        done:
          type: boolean
        previous:
          allOf:
          - $ref: '#/components/schemas/ReminderValues'
          nullable: true
          description: Null for a new reminder.
      required:
      - done
      - dueAt
      - isAlarm
      - operation
      - previous
      - recurrence
      - targetId
      - text
      - timeZone
    SignInCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    SignInResult:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    StopMessageRequest:
      type: object
      properties:
        content:
          type: string
          description: The text displayed when the user pressed Stop.
          maxLength: 8000
      required:
      - content
    StoredValueRequest:
      type: object
      properties:
        key:
          type: string
          minLength: 1
          maxLength: 200
        value:
          type: string
          minLength: 1
          description: JSON text.
      required:
      - key
      - value
    StreamDeltaEvent:
      type: object
      properties:
        type:
          enum:
          - delta
          type: string
        text:
          type: string
      required:
      - text
      - type
    StreamEndEvent:
      type: object
      properties:
        type:
          enum:
          - end
          type: string
        message:
          $ref: '#/components/schemas/Message'
      required:
      - message
      - type
    StreamErrorEvent:
      type: object
      properties:
        type:
          enum:
          - error
          type: string
        code:
          type: string
      required:
      - code
      - type
    StreamEvent:
      oneOf:
      - $ref: '#/components/schemas/StreamStartEvent'
      - $ref: '#/components/schemas/StreamDeltaEvent'
      - $ref: '#/components/schemas/StreamEndEvent'
      - $ref: '#/components/schemas/StreamErrorEvent'
      discriminator:
        propertyName: type
        mapping:
          start: '#/components/schemas/StreamStartEvent'
          delta: '#/components/schemas/StreamDeltaEvent'
          end: '#/components/schemas/StreamEndEvent'
          error: '#/components/schemas/StreamErrorEvent'
    StreamStartEvent:
      type: object
      properties:
        type:
          enum:
          - start
          type: string
      required:
      - type
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        locale:
          type: string
          maxLength: 64
          pattern: ^[A-Za-z]{2,8}([-_][A-Za-z0-9]{1,8})*$
        ttsRate:
          type: number
          format: double
          maximum: 2.0
          minimum: 0.5
        autoSpeak:
          type: boolean
        dataDeletedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - autoSpeak
      - createdAt
      - dataDeletedAt
      - email
      - id
      - locale
      - ttsRate
    ApiError:
      type: object
      properties:
        code:
          type: string
          description: Stable identifier that clients translate.
        detail:
          type: string
          description: Explanation for programmers.
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        retryAfterSeconds:
          type: integer
      required:
      - code
      - detail
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ApiError'
